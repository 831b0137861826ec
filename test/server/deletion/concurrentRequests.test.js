import { Readable } from 'node:stream';
import { eraseMembership } from '../../../server/deletion/erasure.js';
import { buildCreation, ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The server reads a body only after it has authorized the request, so the erasure falls between. */
async function* generateBodyAfterErasure({ orgId, owner }, body) {
  const membership = { orgId, userId: owner.user.id, role: 'owner' };
  await server.db.transaction().execute((trx) => eraseMembership(server.app, trx, membership));
  yield JSON.stringify(body);
}

test.each([
  ['a pull', 'POST', '/sync', {}],
  ['a push', 'POST', '/sync', { changes: [buildCreation()] }],
  ['a REST write', 'PUT', '/estimates/estimate-1', ESTIMATE_FIELDS],
])(
  '%s gets a 401 if its organization is deleted meanwhile',
  async (_description, method, path, body) => {
    const team = await server.createTeam({ technicianCount: 1 });

    const response = await server.request(method, path, {
      token: team.technicians[0].token,
      headers: { 'content-type': 'application/json' },
      body: Readable.from(generateBodyAfterErasure(team, body)),
    });

    expect(response).toMatchObject({ status: 401, body: { code: 'organization_deleted' } });
  },
);
