import { randomUUID } from 'node:crypto';
import { getMembershipEndCode, joinTeam } from '../../support/accountRequests.js';
import { createPopulatedTeam } from '../../support/populatedTeam.js';
import { searchDirectory } from '../../support/searchStorage.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';
import { filterStoredTexts, requestDeletion, runJobsAfterDays } from './deletionFixture.js';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const requestPhoto = ({ owner, draft, photoId }) =>
  owner.request('GET', `/photos/${photoId}?estimateId=${draft.id}`);

describe("after a technician's deletion", () => {
  let team, personalData, storedBefore;
  beforeAll(async () => {
    team = await createPopulatedTeam(server);
    const name = `Name ${randomUUID()}`;
    await team.author.request('PATCH', '/me', { name });
    await server.request('POST', '/auth/reset', { body: { email: team.author.email } });
    personalData = [name, team.author.email, team.author.memberId];
    storedBefore = await filterStoredTexts(server, personalData);
    await requestDeletion(team.author);
    await runJobsAfterDays(server, 8);
  });

  test('no table or file holds their personal data', async () => {
    expect(storedBefore).toEqual(personalData);
    expect(await filterStoredTexts(server, personalData)).toEqual([]);
  });

  test('their estimates stay', async () => {
    expect((await team.owner.request('GET', '/estimates')).body.items).toHaveLength(4);
  });

  test('their photos stay', async () => {
    expect((await requestPhoto(team)).status).toBe(200);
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
  await runJobsAfterDays(server, 8);

  expect(await filterStoredTexts(server, [email])).toEqual([]);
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
    storedBefore = await filterStoredTexts(server, organizationData);
    await requestDeletion(team.owner);
    await runJobsAfterDays(server, 8);
  });

  test('no table or file holds anything of the organization', async () => {
    expect(storedBefore).toEqual(organizationData);
    expect(await filterStoredTexts(server, organizationData)).toEqual([]);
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
    expect((await requestPhoto(otherTeam)).status).toBe(200);
  });
});
