import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { STARTER_RI_CATALOG } from '@dentwright/domain/priceLists/starterRiCatalog.js';
import { runJobs } from '../../../server/jobs/runJobs.js';
import { finishRestore } from '../../../server/restore/finishRestore.js';
import { getMembershipEndCode, joinTeam, logIn } from '../../support/accountRequests.js';
import { createPopulatedTeam } from '../../support/populatedTeam.js';
import { fetchCellCents, putCellCents } from '../../support/priceRequests.js';
import { searchDirectory, searchTables } from '../../support/searchStorage.js';
import { createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';
import { restoreBackup, resumePhone, takeBackup, writeEstimateOnPhone } from './restoreFixture.js';

const PRICE_CELL = { workType: 'retail', size: 'quarter', bracket: '2-5' };

let server, team, idleTeam, leavingTeam, ownerWork, technicianWork;

beforeAll(async () => {
  server = await startTestServer();
  await server.restart(() => takeBackup(server));

  team = await server.createTeam({ technicianCount: 1, timeZone: 'America/Denver' });
  await putCellCents(team.owner, PRICE_CELL, 13_500);
  ownerWork = await writeEstimateOnPhone(server, team.owner);
  technicianWork = await writeEstimateOnPhone(server, team.technicians[0]);
  idleTeam = await server.createTeam();
  leavingTeam = await createPopulatedTeam(server);
  await leavingTeam.owner.request('POST', '/deletion-requests');

  await server.restart(() => restoreBackup(server));
  await finishRestore(server.app);
});
afterAll(() => server.close());

test("registering with the owner's address does not give access", async () => {
  const { name, email, password } = idleTeam.owner;
  const body = { name, email, password, businessName: 'Another shop' };

  expect((await server.request('POST', '/auth/register', { body })).body.code).toBe('email_taken');
});

test('sign-in asks the owner for a password reset', async () => {
  expect((await logIn(server, team.owner)).body.code).toBe('password_reset_required');
});

describe('once the owner has reset the password and synced', () => {
  let owner;
  beforeAll(async () => {
    const { email, password } = team.owner;
    await server.request('POST', '/auth/reset', { body: { email } });
    const { body: session } = await server.request('POST', '/auth/reset/confirm', {
      body: { email, password, code: server.mailbox.readCode(email) },
    });
    await resumePhone(ownerWork.phone, session);
    const { token } = session;
    owner = { request: (method, url, body) => server.request(method, url, { token, body }) };
  });

  test('the ids, business name and subscription are as before', async () => {
    expect((await owner.request('GET', '/me')).body).toEqual({
      ...team.owner.user,
      name: 'Account owner',
    });
  });

  test('their estimate is back', async () => {
    expect(await ownerWork.findOnServer()).toMatchObject({ authorId: team.owner.userId });
  });

  test('their prices and settings are back', async () => {
    expect(await fetchCellCents(owner, PRICE_CELL)).toBe(13_500);
    expect((await owner.request('GET', '/org-settings')).body.timeZone).toBe('America/Denver');
  });

  test('no starter record exists twice', async () => {
    const client = createSyncClient(owner);
    await client.sync();

    expect(client.listRecords('priceList')).toHaveLength(7);
    expect(client.listRecords('riCatalogItem')).toHaveLength(STARTER_RI_CATALOG.length);
  });

  test('a number series is not given twice', async () => {
    expect((await owner.request('POST', '/number-series')).body.series).toBe('D');
  });

  test("a technician's work returns when they rejoin", async () => {
    const [{ email, userId }] = team.technicians;
    await owner.request('POST', '/members', { email });

    await resumePhone(technicianWork.phone, (await joinTeam(server, { email })).body);

    expect(await technicianWork.findOnServer()).toMatchObject({ authorId: userId });
  });
});

test('a deletion that the owner requested before the restore is carried out', async () => {
  server.clock.advance(8 * DAY_MS);
  await runJobs(server.app);

  expect(await searchTables(server.db, leavingTeam.orgId)).toEqual([]);
  expect(await searchDirectory(server.config.mediaDirectory, leavingTeam.orgId)).toEqual([]);
  expect(await getMembershipEndCode(server, leavingTeam.author)).toBe('organization_deleted');
});
