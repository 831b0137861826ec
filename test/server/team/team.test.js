import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { countStatuses, joinTeam, logIn } from '../../support/accountRequests.js';
import { createSyncClient } from '../../support/syncClient.js';
import { createUniqueEmail, TEST_PASSWORD } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

let owner, technician, email;
beforeEach(async () => {
  server.mailbox.setRejecting(false);
  const team = await server.createTeam({ technicianCount: 1 });
  owner = team.owner;
  [technician] = team.technicians;
  email = createUniqueEmail();
});

const inviteMember = (address, inviter = owner) =>
  inviter.request('POST', '/members', { email: address });
const removeTechnician = () => owner.request('DELETE', `/members/${technician.memberId}`);
const findMemberRecord = (userId) => server.app.records.find(owner.orgId, 'member', userId);

const registerAccount = (address) =>
  server.request('POST', '/auth/register', {
    body: { name: 'Tess', email: address, password: TEST_PASSWORD, businessName: 'Tess PDR' },
  });

async function findListedStatus(address) {
  const { items } = (await owner.request('GET', '/members')).body;
  return items.find((member) => member.email === address)?.status;
}

describe('an invitation', () => {
  test('is listed until it is accepted', async () => {
    await inviteMember(email);

    expect(await findListedStatus(email)).toBe('invited');
  });

  test('lets the person join as a technician with the mailed code', async () => {
    await inviteMember(email);

    await joinTeam(server, { email });

    const { user } = (await logIn(server, { email })).body;
    expect(user).toMatchObject({ orgId: owner.orgId, role: 'tech', subscriptionActive: true });
  });

  test('expires after seven days', async () => {
    await inviteMember(email);

    server.clock.advance(7 * DAY_MS);

    expect((await joinTeam(server, { email })).body.code).toBe('invalid_code');
  });

  test('gets a code that replaces the first when resent', async () => {
    const { id } = (await inviteMember(email)).body;
    const firstCode = server.mailbox.readCode(email);

    await owner.request('POST', `/members/${id}/resend`);

    expect((await joinTeam(server, { email, code: firstCode })).status).toBe(400);
    expect((await joinTeam(server, { email })).status).toBe(200);
  });

  test('stops working when revoked', async () => {
    const { id } = (await inviteMember(email)).body;

    await owner.request('DELETE', `/members/${id}`);

    expect((await joinTeam(server, { email })).body.code).toBe('invalid_code');
  });

  test('is not stored when its mail fails', async () => {
    server.mailbox.setRejecting(true);

    expect((await inviteMember(email)).body.code).toBe('mail_failed');
    expect(await findListedStatus(email)).toBeUndefined();
  });

  test('is mailed to one address five times an hour at most', async () => {
    const { id } = (await inviteMember(email)).body;

    const counts = await countStatuses(5, () => owner.request('POST', `/members/${id}/resend`));

    expect(counts).toEqual({ 200: 4, 429: 1 });
  });

  test('is refused for a current member', async () => {
    expect((await inviteMember(technician.email)).body.code).toBe('already_member');
  });

  test('is refused for a member of another team', async () => {
    const otherTeam = await server.createTeam();

    const { body } = await inviteMember(otherTeam.owner.email);

    expect(body.fields.email).toMatch(/already belongs to another team/);
  });

  test('can be accepted after creating an account that never subscribed', async () => {
    await inviteMember(email);
    await registerAccount(email);

    expect((await joinTeam(server, { email })).body.user.orgId).toBe(owner.orgId);
  });

  test('cannot be accepted by the owner of a business that has ever subscribed', async () => {
    await inviteMember(email);
    const { user } = (await registerAccount(email)).body;
    await server.setSubscription(user.orgId, 'canceled');

    expect((await joinTeam(server, { email })).body.code).toBe('other_team');
  });

  test('joins the team that sent the code when two have invited the address', async () => {
    await inviteMember(email);
    const code = server.mailbox.readCode(email);
    await inviteMember(email, (await server.createTeam()).owner);

    expect((await joinTeam(server, { email, code })).body.user.orgId).toBe(owner.orgId);
  });
});

describe('a removed member', () => {
  test('learns the reason from the old token', async () => {
    await removeTechnician();

    expect(await technician.request('GET', '/me')).toMatchObject({
      status: 401,
      body: { code: 'member_removed' },
    });
  });

  test('learns the reason at sign-in', async () => {
    await removeTechnician();

    expect((await logIn(server, technician)).body.code).toBe('member_removed');
  });

  test('leaves their estimates with the organization', async () => {
    const estimateId = await createSyncClient(technician).createEstimate();

    await removeTechnician();

    expect((await owner.request('GET', `/estimates/${estimateId}`)).status).toBe(200);
  });

  test('can start a business with the same address', async () => {
    await removeTechnician();

    await registerAccount(technician.email);

    expect((await logIn(server, technician)).body.user.businessName).toBe('Tess PDR');
  });

  test('can join another team with the same address', async () => {
    await removeTechnician();
    const otherTeam = await server.createTeam();
    await inviteMember(technician.email, otherTeam.owner);

    expect((await joinTeam(server, technician)).body.user.orgId).toBe(otherTeam.orgId);
  });

  test('has the same user id after rejoining', async () => {
    await removeTechnician();
    await inviteMember(technician.email);

    expect((await joinTeam(server, technician)).body.user.id).toBe(technician.userId);
  });

  test('cannot use the old token after rejoining', async () => {
    await removeTechnician();
    await inviteMember(technician.email);
    await joinTeam(server, technician);

    expect((await technician.request('GET', '/me')).status).toBe(401);
  });
});

test('the owner cannot be removed', async () => {
  const { body } = await owner.request('DELETE', `/members/${owner.memberId}`);

  expect(body.code).toBe('cannot_remove_owner');
});

describe('the member record', () => {
  test('is written when a technician joins', async () => {
    await inviteMember(email);

    const { user } = (await joinTeam(server, { email })).body;

    expect(await findMemberRecord(user.id)).toMatchObject({ name: user.name, status: 'active' });
  });

  test('follows a change of name', async () => {
    await technician.request('PATCH', '/me', { name: 'Tess Adeyemi' });

    expect((await findMemberRecord(technician.userId)).name).toBe('Tess Adeyemi');
  });

  test('follows a removal', async () => {
    await removeTechnician();

    expect((await findMemberRecord(technician.userId)).status).toBe('removed');
  });
});
