import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { countStatuses, joinTeam, logIn, registerAccount } from '../../support/accountRequests.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let technician;
let email;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

beforeEach(async () => {
  server.mailbox.setRejecting(false);
  const team = await server.createTeam({ technicianCount: 1 });
  owner = team.owner;
  [technician] = team.technicians;
  email = createUniqueEmail();
});

const inviteMember = (address, inviter = owner) =>
  inviter.request('POST', '/members', { email: address });

async function findListedStatus(address) {
  const { items } = (await owner.request('GET', '/members')).body;
  return items.find((member) => member.email === address)?.status;
}

describe('an invitation', () => {
  test('is listed as invited', async () => {
    await inviteMember(email);

    expect(await findListedStatus(email)).toBe('invited');
  });

  test('is listed as active once it is accepted', async () => {
    await inviteMember(email);
    await joinTeam(server, { email });

    expect(await findListedStatus(email)).toBe('active');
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
    await registerAccount(server, { email });

    expect((await joinTeam(server, { email })).body.user.orgId).toBe(owner.orgId);
  });

  test('cannot be accepted by the owner of a business that has ever subscribed', async () => {
    await inviteMember(email);
    const { user } = (await registerAccount(server, { email })).body;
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
