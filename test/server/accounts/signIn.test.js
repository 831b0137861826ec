import { DAY_MS } from '@dentwright/domain/dates/durations.js';
import { logIn, registerAccount } from '../../support/accountRequests.js';
import { searchTables } from '../../support/searchStorage.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('registration', () => {
  test('creates an owner whose organization needs a subscription', async () => {
    const { status, body } = await registerAccount(server);

    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      role: 'owner',
      businessName: 'Reyes PDR',
      subscriptionActive: false,
      hasSubscribed: false,
    });
  });

  test('names every invalid field', async () => {
    const { status, body } = await registerAccount(server, {
      name: ' ',
      email: 'ada',
      password: 'short',
    });

    expect(status).toBe(400);
    expect(body.fields).toEqual({
      name: 'Enter your name',
      email: 'Enter an e-mail like name@example.com',
      password: 'Use at least 8 characters',
    });
  });

  test('lets only one of two simultaneous registrations have an address', async () => {
    const email = createUniqueEmail();

    const responses = await Promise.all([
      registerAccount(server, { email }),
      registerAccount(server, { email: email.toUpperCase() }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('stores the password as an Argon2id hash', async () => {
    const { body } = await registerAccount(server);

    const { passwordHash } = await server.db
      .selectFrom('members')
      .select('passwordHash')
      .where('userId', '=', body.user.id)
      .executeTakeFirstOrThrow();
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  let owner;
  beforeAll(async () => {
    ({ owner } = await server.createTeam());
  });

  test('ignores the case and outer spaces of the e-mail', async () => {
    const { body } = await logIn(server, { email: ` ${owner.email.toUpperCase()} ` });

    expect(body.user.id).toBe(owner.userId);
  });

  test('answers a wrong password with 401 wrong_password', async () => {
    expect(await logIn(server, { ...owner, password: 'not the password' })).toMatchObject({
      status: 401,
      body: { code: 'wrong_password', fields: { password: 'Incorrect password' } },
    });
  });

  test('answers an unknown e-mail with 404 no_account', async () => {
    expect(await logIn(server, { email: createUniqueEmail() })).toMatchObject({
      status: 404,
      body: { code: 'no_account', message: 'No account for this e-mail' },
    });
  });
});

describe('sessions', () => {
  test('do not store the token', async () => {
    const { owner } = await server.createTeam();

    expect(await searchTables(server.db, owner.token)).toEqual([]);
  });

  test('end one at a time at sign-out', async () => {
    const { owner } = await server.createTeam();
    const { token } = (await logIn(server, owner)).body;

    expect((await owner.request('POST', '/auth/logout')).status).toBe(204);

    expect((await owner.request('GET', '/me')).status).toBe(401);
    expect((await server.request('GET', '/me', { token })).status).toBe(200);
  });

  test('expire after 90 days without use', async () => {
    const { owner } = await server.createTeam();

    server.clock.advance(91 * DAY_MS);

    expect((await owner.request('GET', '/me')).status).toBe(401);
  });

  test('do not expire while in use', async () => {
    const { owner } = await server.createTeam();

    server.clock.advance(60 * DAY_MS);
    await owner.request('GET', '/me');
    server.clock.advance(60 * DAY_MS);

    expect((await owner.request('GET', '/me')).status).toBe(200);
  });
});
