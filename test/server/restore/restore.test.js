import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { runJobs } from '../../../server/jobs/runJobs.js';
import { createLedger } from '../../../server/restore/createLedger.js';
import { finishRestore } from '../../../server/restore/finishRestore.js';
import { selectRecord } from '../../../src/redux/records/recordSelectors.js';
import { getMembershipEndCode, joinTeam, logIn } from '../../support/accountRequests.js';
import { createAuthorRecords, createPopulatedTeam } from '../../support/populatedTeam.js';
import { searchDirectory, searchTables } from '../../support/searchStorage.js';
import { runAdminProcess } from '../../support/serverProcess.js';
import { createSyncClient, ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';
import { restoreBackup, resumePhone, takeBackup, writeEstimateOnPhone } from './restoreFixture.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

const ERASED_NAME = 'Erin Castellanos';
const newcomer = { email: createUniqueEmail() };
let owner, writer, removed, erased, rekeyed, leaving, rejoined, erasedTeam, lapsedTeam, laterTeam;
let ownerWork, writerWork, newcomerWork, issuedSeries, customerLink, adminResult;

const requestDeletion = async (account) =>
  (await account.request('POST', '/deletion-requests')).body;
const requestSeries = async (token) =>
  (await server.request('POST', '/number-series', { token })).body.series;
const getUser = async (account) => (await logIn(server, account)).body.user;

beforeAll(async () => {
  const team = await server.createTeam({ technicianCount: 6 });
  owner = team.owner;
  [writer, removed, erased, rekeyed, leaving, rejoined] = team.technicians;
  await erased.request('PATCH', '/me', { name: ERASED_NAME });
  await owner.request('DELETE', `/members/${rejoined.memberId}`);
  erasedTeam = await createPopulatedTeam(server);
  const estimateId = await createSyncClient(owner).createEstimate();
  customerLink = (await owner.request('POST', `/estimates/${estimateId}/links`, {})).body;
  lapsedTeam = await server.createTeam();
  await requestDeletion(erasedTeam.owner);
  const ownerRequest = await requestDeletion(owner);

  await server.restart(() => takeBackup(server));

  await owner.request('DELETE', `/deletion-requests/${ownerRequest.id}`);
  await owner.request('DELETE', `/members/${removed.memberId}`);
  await owner.request('POST', '/members', newcomer);
  await owner.request('POST', '/members', { email: rejoined.email });
  await joinTeam(server, rejoined);
  await rekeyed.request('POST', '/auth/password', {
    currentPassword: rekeyed.password,
    newPassword: 'a newer password',
  });
  await server.setSubscription(lapsedTeam.orgId, 'canceled');
  laterTeam = await server.createTeam();
  issuedSeries = await requestSeries(owner.token);
  writerWork = await writeEstimateOnPhone(server, writer);
  newcomerWork = await writeEstimateOnPhone(server, (await joinTeam(server, newcomer)).body);
  await createAuthorRecords(erased);
  ownerWork = await writeEstimateOnPhone(server, owner);
  await requestDeletion(erased);
  server.clock.advance(8 * DAY_MS);
  await runJobs(server.app);
  await requestDeletion(leaving);

  await server.restart(async () => {
    await restoreBackup(server);
    adminResult = await runAdminProcess(['finish-restore'], server.environment.variables);
  });
});

test('finish-restore succeeds and names an organization that the backup lacks', () => {
  expect(adminResult).toEqual({ exitCode: 0, output: expect.stringContaining(laterTeam.orgId) });
});

test('sessions from before the restore have ended', async () => {
  expect((await owner.request('GET', '/me')).body.code).toBe('unauthorized');
});

test('customer links from before the restore have ended', async () => {
  expect((await server.request('GET', new URL(customerLink.url).pathname)).status).toBe(404);
});

test('work written after the backup returns from the phone', async () => {
  expect(await writerWork.findOnServer()).toBeUndefined();

  await resumePhone(writerWork.phone, (await logIn(server, writer)).body);

  expect(await writerWork.findOnServer()).toMatchObject(ESTIMATE_FIELDS);
});

test('work of a technician who joined after the backup returns when they rejoin', async () => {
  const { token } = (await logIn(server, owner)).body;
  await server.request('POST', '/members', { token, body: newcomer });
  const session = (await joinTeam(server, newcomer)).body;

  await resumePhone(newcomerWork.phone, session);

  expect(await newcomerWork.findOnServer()).toMatchObject({ authorId: session.user.id });
});

test('a removed member stays removed', async () => {
  expect((await logIn(server, removed)).body.code).toBe('member_removed');
});

test('a member who was removed and rejoined after the backup keeps their copy', async () => {
  expect(await getMembershipEndCode(server, rejoined)).toBeNull();
  expect((await logIn(server, rejoined)).body.code).toBe('password_reset_required');
});

test('a replaced password does not return', async () => {
  expect((await logIn(server, rekeyed)).body.code).toBe('password_reset_required');
});

test('a deleted technician stays deleted', async () => {
  expect(await searchTables(server.db, erased.email)).toEqual([]);
});

test("the owner's phone brings back a deleted technician's work, but not their name", async () => {
  const getStoredName = () =>
    selectRecord(ownerWork.phone.getState(), 'member', erased.userId).name;
  expect(getStoredName()).toBe(ERASED_NAME);
  const session = (await logIn(server, owner)).body;

  await resumePhone(ownerWork.phone, session);

  const { items } = (await server.request('GET', '/estimates', { token: session.token })).body;
  expect(items.filter(({ authorId }) => authorId === erased.userId)).toHaveLength(4);
  expect(await searchTables(server.db, ERASED_NAME)).toEqual([]);
  expect(getStoredName()).toBe('Former technician');
});

test('a deleted organization stays deleted, photos included', async () => {
  expect(await searchTables(server.db, erasedTeam.orgId)).toEqual([]);
  expect(await searchDirectory(server.config.mediaDirectory, erasedTeam.orgId)).toEqual([]);
});

test('phones can tell a deleted account from one that the backup lacks', async () => {
  expect(await getMembershipEndCode(server, erased)).toBe('account_deleted');
  expect(await getMembershipEndCode(server, laterTeam.owner)).toBeNull();
});

test('a withdrawn deletion request stays withdrawn', async () => {
  expect((await getUser(owner)).deletionRequest).toBeNull();
});

test('a deletion requested after the backup is still pending', async () => {
  expect((await getUser(leaving)).deletionRequest).toMatchObject({ state: 'received' });
});

test('a subscription canceled after the backup stays canceled', async () => {
  expect((await getUser(lapsedTeam.owner)).subscriptionStatus).toBe('canceled');
});

test('a number series is not given twice', async () => {
  expect(issuedSeries).toBe('B');
  // The three phones took C, D and F.
  expect(await requestSeries((await logIn(server, owner)).body.token)).toBe('G');
});

test('a second run replays nothing', async () => {
  expect((await finishRestore(server.app)).replayedEntries).toEqual([]);
});

test('a ledger that lacks entries of the backup is refused', async () => {
  const directory = `${server.config.ledgerDirectory}-empty`;
  const ledger = await createLedger({ directory, clock: server.clock });

  await expect(finishRestore({ db: server.db, ledger })).rejects.toThrow(
    'LEDGER_DIRECTORY holds 0',
  );
});
