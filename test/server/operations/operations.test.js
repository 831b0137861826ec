import { sql } from 'kysely';
import { runAdminProcess } from '../../support/serverProcess.js';
import { runMaintenanceSql } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

let owner;
beforeEach(async () => {
  ({ owner } = await server.createTeam());
});

describe('lost database connections', () => {
  const getDatabaseName = () => server.environment.database.name;

  const terminateConnections = () =>
    runMaintenanceSql(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${getDatabaseName()}'`,
    );

  const allowConnections = (isAllowed) =>
    runMaintenanceSql(`ALTER DATABASE ${getDatabaseName()} ALLOW_CONNECTIONS ${isAllowed}`);

  async function runDuringOutage(operation) {
    await allowConnections(false);
    await terminateConnections();
    return operation().finally(() => allowConnections(true));
  }

  const getStatuses = () =>
    Promise.all(
      ['/health', '/ready', '/me'].map(async (url) => (await owner.request('GET', url)).status),
    );

  test('leave the server alive but not ready', async () => {
    expect(await runDuringOutage(getStatuses)).toEqual([200, 503, 503]);
  });

  test('are replaced once the database is back', async () => {
    await runDuringOutage(getStatuses);

    expect(await getStatuses()).toEqual([200, 200, 200]);
  });

  test("in a transaction do not block the organization's next write", async () => {
    const interruptedWrite = server.app.records.transact(owner.orgId, async ({ db }) => {
      await terminateConnections();
      await sql`SELECT 1`.execute(db);
    });

    await expect(interruptedWrite).rejects.toThrow(/connection/i);
    expect((await owner.request('POST', '/number-series')).status).toBe(200);
  });
});

describe('the admin command', () => {
  const runAdmin = (...args) => runAdminProcess(args, server.environment.variables);

  test('sets a subscription as past due since a date', async () => {
    await runAdmin('subscription', owner.email, 'past_due', '--since', '2020-02-03');

    expect((await owner.request('GET', '/me')).body).toMatchObject({
      pastDueSince: '2020-02-03T00:00:00.000Z',
      subscriptionActive: false,
    });
  });

  test('names an invalid argument and fails', async () => {
    expect(await runAdmin('subscription', owner.email, 'paused')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('STATUS must be one of'),
    });
  });
});
