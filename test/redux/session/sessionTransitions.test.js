import { DELETION_GRACE_DAYS } from '@dentwright/domain/accounts/deletion.js';
import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { runJobs } from '../../../server/jobs/runJobs.js';
import { signOut } from '../../../src/redux/session/authThunks.js';
import {
  requestDataDeletion,
  withdrawDataDeletion,
} from '../../../src/redux/session/profileThunks.js';
import { joinTeam } from '../../support/accountRequests.js';
import { startSessionPhone } from '../../support/sessionPhone.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let technician;
let phone;
let sharedFileNames;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({
    owner,
    technicians: [technician],
  } = await server.createTeam({ technicianCount: 1 }));
  sharedFileNames = new Set(['Estimate-A-1001.pdf']);
  phone = await startSessionPhone(server, {
    share: { removeSharedFiles: async () => sharedFileNames.clear() },
  });
  await phone.signIn(technician);
  await phone.createEstimate('Uploaded customer');
  await phone.sync();
  await phone.createEstimate('Unsynced customer');
});

async function finishDeletions() {
  server.clock.advance((DELETION_GRACE_DAYS + 1) * DAY_MS);
  await runJobs(server.app);
}

describe('a removed member', () => {
  beforeEach(() => owner.request('DELETE', `/members/${technician.memberId}`));

  test('is signed out at the next check, with the reason', async () => {
    await phone.enterForeground();
    expect(phone.getSession()).toMatchObject({
      status: 'signedOut',
      signOut: { reason: 'member_removed' },
    });
  });

  test('keeps only the work that was not synced', async () => {
    await phone.enterForeground();
    expect(phone.readStoredText()).toContain('Unsynced customer');
    expect(phone.readStoredText()).not.toContain('Uploaded customer');
  });

  test('loses the files that were shared', async () => {
    await phone.enterForeground();
    expect([...sharedFileNames]).toEqual([]);
  });

  test('who was signed out at the time loses the copy at the next sign-in attempt', async () => {
    await phone.dispatch(signOut());
    expect(phone.readStoredText()).toContain('Uploaded customer');
    await expect(phone.signIn(technician)).rejects.toMatchObject({ code: 'member_removed' });
    expect(phone.readStoredText()).not.toContain('Uploaded customer');
  });

  test('keeps the copy of a later membership that a restored server lacks', async () => {
    const laterTeam = await server.createTeam();
    await laterTeam.owner.request('POST', '/members', { email: technician.email });
    const { user } = (await joinTeam(server, technician)).body;
    await phone.dispatch(signOut());
    await phone.signIn(technician);
    await phone.createEstimate('Later customer');
    await phone.sync();
    await phone.dispatch(signOut());
    await server.db.deleteFrom('members').where('userId', '=', user.id).execute();

    await expect(phone.signIn(technician)).rejects.toMatchObject({ code: 'member_removed' });

    expect(phone.readStoredText()).toContain('Later customer');
    expect(phone.readStoredText()).not.toContain('Uploaded customer');
  });
});

describe('a deletion', () => {
  test("of the technician's data leaves nothing on their phone", async () => {
    await phone.dispatch(requestDataDeletion());
    await finishDeletions();
    await phone.enterForeground();
    expect(phone.getSession().signOut.reason).toBe('account_deleted');
    expect(phone.readStoredText()).toBe('');
    expect([...sharedFileNames]).toEqual([]);
  });

  test("of the organization leaves nothing on a technician's phone", async () => {
    await owner.request('POST', '/deletion-requests');
    await finishDeletions();
    await phone.restart();
    expect(phone.getSession().signOut.reason).toBe('organization_deleted');
    expect(phone.readStoredText()).toBe('');
  });

  test('is learned at the next start by a phone that was signed out', async () => {
    await phone.dispatch(requestDataDeletion());
    await phone.dispatch(signOut());
    await finishDeletions();
    await phone.restart();
    expect(phone.readStoredText()).toBe('');
  });

  test('is not inferred from an account that the server does not know', async () => {
    await phone.dispatch(signOut());
    // As after a restore from a backup that predates the organization.
    await server.db.deleteFrom('organizations').where('id', '=', owner.orgId).execute();
    await expect(phone.signIn(technician)).rejects.toMatchObject({ code: 'no_account' });
    expect(phone.readStoredText()).toContain('Uploaded customer');
  });

  test('that was withdrawn leaves the user signed in', async () => {
    await phone.dispatch(requestDataDeletion());
    await phone.dispatch(withdrawDataDeletion());
    await finishDeletions();
    await phone.enterForeground();
    expect(phone.getSession()).toMatchObject({
      status: 'signedIn',
      user: { deletionRequest: null },
    });
  });

  test('can be requested after a lapse', async () => {
    await server.setSubscription(owner.orgId, 'canceled');
    await phone.enterForeground();
    await phone.dispatch(requestDataDeletion());
    expect(phone.getSession()).toMatchObject({
      status: 'inactive',
      user: { deletionRequest: { state: 'received' } },
    });
  });
});
