import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { buildConfiguredServer } from '../../../server/buildConfiguredServer.js';
import { runJobs } from '../../../server/jobs/runJobs.js';
import { buildWrongCode, postForm } from '../../support/accountRequests.js';
import { startTestServer } from '../../support/testServer.js';
import { filterStoredTexts, requestDeletion, runJobsAfterDays } from './deletionFixture.js';

let server;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());
afterEach(() => server.mailbox.setRejecting(false));

const getSessionStatus = async (account) => (await account.request('GET', '/me')).status;

const countConfirmations = ({ email }) =>
  server.mailbox.listMails(email).filter(({ subject }) => /has been deleted/.test(subject)).length;

describe('a deletion request', () => {
  let owner;
  beforeEach(async () => {
    ({ owner } = await server.createTeam({ subscriptionStatus: null }));
  });

  const listRequests = async () => (await owner.request('GET', '/deletion-requests')).body.items;

  test('is stored as received, even without a subscription', async () => {
    const { id } = (await requestDeletion(owner)).body;

    expect(await listRequests()).toMatchObject([{ id, userId: owner.userId, state: 'received' }]);
  });

  test('is stored once when it is repeated', async () => {
    const { id } = (await requestDeletion(owner)).body;
    await requestDeletion(owner);

    expect(await listRequests()).toMatchObject([{ id }]);
  });

  test('is executed only after the grace period', async () => {
    await requestDeletion(owner);

    await runJobsAfterDays(server, 6.9);
    expect(await getSessionStatus(owner)).toBe(200);
    await runJobsAfterDays(server, 0.2);
    expect(await getSessionStatus(owner)).toBe(401);
  });

  test('deletes nothing once withdrawn', async () => {
    const { id } = (await requestDeletion(owner)).body;

    await owner.request('DELETE', `/deletion-requests/${id}`);
    await runJobsAfterDays(server, 8);

    expect(await getSessionStatus(owner)).toBe(200);
  });

  test('is confirmed by one mail when two servers run the job at once', async () => {
    const secondApp = await buildConfiguredServer(server.config, server.clock);
    await requestDeletion(owner);
    server.clock.advance(8 * DAY_MS);

    await Promise.all([runJobs(server.app), runJobs(secondApp)]);
    await runJobs(secondApp);
    await secondApp.close();

    expect(countConfirmations(owner)).toBe(1);
  });

  test('is confirmed by a later run when the mail fails', async () => {
    await requestDeletion(owner);
    server.mailbox.setRejecting(true);
    await runJobsAfterDays(server, 8);

    server.mailbox.setRejecting(false);
    await runJobsAfterDays(server, 1);

    expect(countConfirmations(owner)).toBe(1);
  });

  test('deletes an address that never accepts the confirmation', async () => {
    await requestDeletion(owner);
    server.mailbox.setRejecting(true);

    await runJobsAfterDays(server, 8);
    await runJobsAfterDays(server, 3);

    expect(await filterStoredTexts(server, [owner.email])).toEqual([]);
  });
});

describe('the deletion page, for a removed member', () => {
  let email;
  beforeEach(async () => {
    const { owner, technicians } = await server.createTeam({ technicianCount: 1 });
    await owner.request('DELETE', `/members/${technicians[0].memberId}`);
    ({ email } = technicians[0]);
  });

  async function submitForms(intent, alterCode = (code) => code) {
    await postForm(server, '/delete-account', { email });
    const code = alterCode(server.mailbox.readCode(email));
    return postForm(server, '/delete-account/confirm', { email, code, intent });
  }

  test('confirms a request that has the mailed code', async () => {
    const { body } = await submitForms('delete');

    expect(body).toContain('Request received; your data will be removed within 30 days');
  });

  test('deletes the data after the grace period', async () => {
    await submitForms('delete');
    await runJobsAfterDays(server, 8);

    expect(await filterStoredTexts(server, [email])).toEqual([]);
  });

  test('reports a wrong code', async () => {
    const { body } = await submitForms('delete', buildWrongCode);

    expect(body).toContain('This code is wrong or has expired');
  });

  test('deletes nothing with a wrong code', async () => {
    await submitForms('delete', buildWrongCode);
    await runJobsAfterDays(server, 8);

    expect(await filterStoredTexts(server, [email])).toEqual([email]);
  });

  test('withdraws a request', async () => {
    await submitForms('delete');
    await submitForms('withdraw');
    await runJobsAfterDays(server, 8);

    expect(await filterStoredTexts(server, [email])).toEqual([email]);
  });

  test('shows an invalid address again, escaped', async () => {
    const { body } = await postForm(server, '/delete-account', { email: '"><b>' });

    expect(body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
