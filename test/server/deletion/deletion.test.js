import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { buildConfiguredServer } from '../../../server/buildConfiguredServer.js';
import { runJobs } from '../../../server/jobs/runJobs.js';
import {
  buildWrongCode,
  getMembershipEndCode,
  joinTeam,
  postForm,
} from '../../support/accountRequests.js';
import { createPopulatedTeam } from '../../support/populatedTeam.js';
import { searchDirectory, searchTables } from '../../support/searchStorage.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());
afterEach(() => server.mailbox.setRejecting(false));

const requestDeletion = (account) => account.request('POST', '/deletion-requests');
const getSessionStatus = async (account) => (await account.request('GET', '/me')).status;

const countConfirmations = ({ email }) =>
  server.mailbox.listMails(email).filter(({ subject }) => /has been deleted/.test(subject)).length;

function runJobsAfterDays(days) {
  server.clock.advance(days * DAY_MS);
  return runJobs(server.app);
}

/** Returns those of `texts` that any table or the media directory holds. */
async function filterStoredTexts(texts) {
  const storedTexts = [];
  for (const text of texts) {
    const tables = await searchTables(server.db, text);
    const paths = await searchDirectory(server.config.mediaDirectory, text);
    if (tables.length + paths.length > 0) storedTexts.push(text);
  }
  return storedTexts;
}

describe('a deletion request', () => {
  let owner;
  beforeEach(async () => {
    ({ owner } = await server.createTeam({ subscriptionStatus: null }));
  });

  test('is stored once as received, without a subscription', async () => {
    const { id } = (await requestDeletion(owner)).body;
    await requestDeletion(owner);

    const { items } = (await owner.request('GET', '/deletion-requests')).body;

    expect(items).toMatchObject([{ id, userId: owner.userId, state: 'received' }]);
  });

  test('is executed only after the grace period', async () => {
    await requestDeletion(owner);

    await runJobsAfterDays(6.9);
    expect(await getSessionStatus(owner)).toBe(200);
    await runJobsAfterDays(0.2);
    expect(await getSessionStatus(owner)).toBe(401);
  });

  test('deletes nothing once withdrawn', async () => {
    const { id } = (await requestDeletion(owner)).body;

    await owner.request('DELETE', `/deletion-requests/${id}`);
    await runJobsAfterDays(8);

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
    await runJobsAfterDays(8);

    server.mailbox.setRejecting(false);
    await runJobsAfterDays(1);

    expect(countConfirmations(owner)).toBe(1);
  });

  test('deletes an address that never accepts the confirmation', async () => {
    await requestDeletion(owner);
    server.mailbox.setRejecting(true);

    await runJobsAfterDays(8);
    await runJobsAfterDays(3);

    expect(await filterStoredTexts([owner.email])).toEqual([]);
  });
});

describe("after a technician's deletion", () => {
  let team, personalData, storedBefore;
  beforeAll(async () => {
    team = await createPopulatedTeam(server);
    const name = `Name ${randomUUID()}`;
    await team.author.request('PATCH', '/me', { name });
    await server.request('POST', '/auth/reset', { body: { email: team.author.email } });
    personalData = [name, team.author.email, team.author.memberId];
    storedBefore = await filterStoredTexts(personalData);
    await requestDeletion(team.author);
    await runJobsAfterDays(8);
  });

  test('no table or file holds their personal data', async () => {
    expect(storedBefore).toEqual(personalData);
    expect(await filterStoredTexts(personalData)).toEqual([]);
  });

  test('their estimates and photos stay', async () => {
    const { owner, draft, photoId } = team;

    expect((await owner.request('GET', '/estimates')).body.items).toHaveLength(4);
    expect((await owner.request('GET', `/photos/${photoId}?estimateId=${draft.id}`)).status).toBe(
      200,
    );
  });

  test('their signed-out phone can learn of it', async () => {
    expect(await getMembershipEndCode(server, team.author)).toBe('account_deleted');
  });

  test('their phone learns of it from the old token', async () => {
    expect((await team.author.request('GET', '/me')).body.code).toBe('account_deleted');
  });
});

test("a technician's deletion includes their membership of a former team", async () => {
  const { owner, technicians } = await server.createTeam({ technicianCount: 1 });
  const [{ email, memberId }] = technicians;
  await owner.request('DELETE', `/members/${memberId}`);
  await (await server.createTeam()).owner.request('POST', '/members', { email });
  const { token } = (await joinTeam(server, { email })).body;

  await server.request('POST', '/deletion-requests', { token });
  await runJobsAfterDays(8);

  expect(await filterStoredTexts([email])).toEqual([]);
});

describe("after an owner's deletion", () => {
  let team, otherTeam, organizationData, storedBefore;
  beforeAll(async () => {
    const names = { ownerName: `Owner ${randomUUID()}`, businessName: `Shop ${randomUUID()}` };
    team = await createPopulatedTeam(server, names);
    otherTeam = await createPopulatedTeam(server);
    const invitedEmail = createUniqueEmail();
    await team.owner.request('POST', '/members', { email: invitedEmail });
    const emails = [team.owner.email, team.author.email, invitedEmail];
    const ids = [team.orgId, team.author.userId, team.draft.id, team.photoId, team.unpaidInvoiceId];
    organizationData = [...Object.values(names), ...emails, ...ids];
    storedBefore = await filterStoredTexts(organizationData);
    await requestDeletion(team.owner);
    await runJobsAfterDays(8);
  });

  test('no table or file holds anything of the organization', async () => {
    expect(storedBefore).toEqual(organizationData);
    expect(await filterStoredTexts(organizationData)).toEqual([]);
  });

  test('the ledger holds no address', async () => {
    expect(await searchDirectory(server.config.ledgerDirectory, '@shop.test')).toEqual([]);
  });

  test("a technician's phone learns of it from the old token", async () => {
    expect((await team.author.request('GET', '/me')).body.code).toBe('organization_deleted');
  });

  test("a technician's signed-out phone can learn of it", async () => {
    expect(await getMembershipEndCode(server, team.author)).toBe('organization_deleted');
  });

  test('another organization keeps its photos', async () => {
    const { owner, draft, photoId } = otherTeam;

    expect((await owner.request('GET', `/photos/${photoId}?estimateId=${draft.id}`)).status).toBe(
      200,
    );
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

  test('deletes the data after confirmation with the mailed code', async () => {
    const { body } = await submitForms('delete');
    await runJobsAfterDays(8);

    expect(body).toContain('Request received; your data will be removed within 30 days');
    expect(await filterStoredTexts([email])).toEqual([]);
  });

  test('deletes nothing with a wrong code', async () => {
    const { body } = await submitForms('delete', buildWrongCode);
    await runJobsAfterDays(8);

    expect(body).toContain('This code is wrong or has expired');
    expect(await filterStoredTexts([email])).toEqual([email]);
  });

  test('withdraws a request', async () => {
    await submitForms('delete');
    await submitForms('withdraw');
    await runJobsAfterDays(8);

    expect(await filterStoredTexts([email])).toEqual([email]);
  });

  test('shows an invalid address again, escaped', async () => {
    const { body } = await postForm(server, '/delete-account', { email: '"><b>' });

    expect(body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
