import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { COMMANDS } from '@dentwright/domain/sync/commands.js';
import { RECORD_KINDS } from '@dentwright/domain/sync/recordKinds.js';
import { PRIVATE_CUSTOMER_NAME } from '../../support/populatedTeam.js';
import { buildCommand, buildEdit } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';
import { CALLERS, createAccessFixture, sendTableRequest } from './accessFixture.js';
import { ROUTE_TABLE } from './routeTable.js';
import { COMMAND_TABLE, KIND_TABLE } from './syncTable.js';

const registeredRoutes = [];

function collectRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
  });
}

let server;
beforeAll(async () => {
  subscribe('fastify.initialization', collectRoutes);
  server = await startTestServer();
  unsubscribe('fastify.initialization', collectRoutes);
});
afterAll(() => server.close());

test.each([
  ['route', ROUTE_TABLE, registeredRoutes],
  ['kind of record', KIND_TABLE, Object.keys(RECORD_KINDS)],
  ['command', COMMAND_TABLE, Object.keys(COMMANDS)],
])('the access table has a row for every %s', (label, table, expectedNames) => {
  expect(table.map(([name]) => name).sort()).toEqual([...expectedNames].sort());
});

describe.each(Object.keys(CALLERS))('as %s', (callerName) => {
  const ownsData = ['owner', 'lapsedOwner'].includes(callerName);
  let fixture, token, initialRecords;

  async function loadRecords() {
    const rows = await server.db
      .selectFrom('records')
      .select('data')
      .where('orgId', '=', fixture.orgId)
      // The fellow technician may change their own name.
      .where('id', '!=', fixture.fellowTechnician.userId)
      .orderBy('sequence')
      .execute();
    return rows.map(({ data }) => data);
  }

  async function prepareCaller() {
    fixture = await createAccessFixture(server);
    token = await CALLERS[callerName](server, fixture);
    initialRecords = await loadRecords();
  }

  async function expectRecordsUnchanged() {
    expect(await loadRecords()).toEqual(initialRecords);
  }

  describe('sync', () => {
    let downloadedSeals;
    const postSync = async (changes) =>
      (await server.request('POST', '/sync', { token, body: { changes } })).body;
    const findRecord = (kind) => initialRecords.find((record) => record.kind === kind);

    async function getOutcome(change) {
      const { code, results } = await postSync([change]);
      return code ?? results[0].code ?? results[0].status;
    }

    beforeAll(async () => {
      await prepareCaller();
      const { records = [] } = await postSync([]);
      downloadedSeals = records.map(({ seal }) => seal);
    });

    for (const [kind, receivers, outcomes, patch] of KIND_TABLE) {
      const isReceiver = receivers.includes(callerName);

      test(`${isReceiver ? 'sends' : 'withholds'} ${kind}`, () => {
        expect(downloadedSeals.includes(findRecord(kind).seal)).toBe(isReceiver);
      });

      test(`answers an edit of ${kind} with ${outcomes[callerName]}`, async () => {
        const edit = buildEdit(findRecord(kind).id, patch, { kind });

        expect(await getOutcome(edit)).toBe(outcomes[callerName]);
      });
    }

    for (const [type, outcomes, buildPayload] of COMMAND_TABLE) {
      test(`answers ${type} with ${outcomes[callerName]}`, async () => {
        const command = buildCommand(type, buildPayload(fixture));

        expect(await getOutcome(command)).toBe(outcomes[callerName]);
      });
    }

    if (callerName !== 'owner') test('changes no record', expectRecordsUnchanged);
  });

  describe('route', () => {
    // Only the owner's commands have altered the fixture.
    if (callerName === 'owner') beforeAll(prepareCaller);

    for (const [route, statuses, buildRequest] of ROUTE_TABLE) {
      test(`${route} answers ${statuses[callerName]}`, async () => {
        const request = buildRequest?.(fixture);

        const { status, buffer } = await sendTableRequest(server, { route, token, request });

        expect(status).toBe(statuses[callerName]);
        if (!ownsData) expect(buffer.includes(PRIVATE_CUSTOMER_NAME)).toBe(false);
      });
    }

    if (callerName !== 'owner') test('requests change no record', expectRecordsUnchanged);
  });
});
