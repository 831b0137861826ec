import { setTimeout } from 'node:timers/promises';
import { startTestServer } from '../../support/testServer.js';

const TIMEOUT_MS = 5_000;

let server;
let team;
let hailListId;

beforeAll(async () => {
  server = await startTestServer();
  team = await server.createTeam({ technicianCount: 0 });
  const { body } = await team.owner.request('GET', '/price-lists');
  hailListId = body.items.find(({ listType }) => listType === 'hailByPanel').id;
});
afterAll(() => server.close());

test.each([
  '/org-settings',
  '/price-cells',
  '/price-lists',
  '/price-lists/:id',
  '/price-lists/:id/export',
])("GET %s answers while a writer holds the organization's lock", async (path) => {
  const response = await server.app.records.transact(team.orgId, () =>
    Promise.race([
      team.owner.request('GET', path.replace(':id', hailListId)),
      setTimeout(TIMEOUT_MS, { status: 'timed out' }, { ref: false }),
    ]),
  );
  expect(response.status).toBe(200);
});
