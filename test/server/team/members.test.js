import { joinTeam, logIn, registerAccount } from '../../support/accountRequests.js';
import { createSyncClient } from '../../support/syncClient.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let owner;
let technician;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const team = await server.createTeam({ technicianCount: 1 });
  owner = team.owner;
  [technician] = team.technicians;
});

const removeTechnician = () => owner.request('DELETE', `/members/${technician.memberId}`);
const findMemberRecord = (userId) => server.app.records.find(owner.orgId, 'member', userId);
const inviteMember = (email, inviter = owner) => inviter.request('POST', '/members', { email });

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

    await registerAccount(server, { email: technician.email, businessName: 'Tess PDR' });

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
    const email = createUniqueEmail();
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
