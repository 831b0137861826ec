import { HOUR_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { buildWrongCode, countStatuses, logIn } from '../../support/accountRequests.js';
import { searchTables } from '../../support/searchStorage.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

const NEW_PASSWORD = 'a different password';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

let owner;
beforeEach(async () => {
  server.mailbox.setRejecting(false);
  // Expires the previous test's throttles.
  server.clock.advance(HOUR_MS);
  ({ owner } = await server.createTeam());
});

const requestReset = (email) => server.request('POST', '/auth/reset', { body: { email } });

const confirmReset = (code, email = owner.email) =>
  server.request('POST', '/auth/reset/confirm', { body: { email, code, password: NEW_PASSWORD } });

async function obtainResetCode() {
  await requestReset(owner.email);
  return server.mailbox.readCode(owner.email);
}

describe('password reset', () => {
  test('replaces the password', async () => {
    await confirmReset(await obtainResetCode());

    expect((await logIn(server, owner)).status).toBe(401);
    expect((await logIn(server, { ...owner, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('ends the other sessions and starts a new one', async () => {
    const { token } = (await confirmReset(await obtainResetCode())).body;

    expect((await owner.request('GET', '/me')).status).toBe(401);
    expect((await server.request('GET', '/me', { token })).status).toBe(200);
  });

  test('accepts a code only once, even in parallel', async () => {
    const code = await obtainResetCode();

    expect(await countStatuses(3, () => confirmReset(code))).toEqual({ 200: 1, 400: 2 });
  });

  test('refuses a code after 30 minutes', async () => {
    const code = await obtainResetCode();

    server.clock.advance(30 * MINUTE_MS);

    expect((await confirmReset(code)).body.code).toBe('invalid_code');
  });

  test('refuses the right code after five wrong ones', async () => {
    const code = await obtainResetCode();

    await countStatuses(5, () => confirmReset(buildWrongCode(code)));

    expect((await confirmReset(code)).body.code).toBe('invalid_code');
  });

  test("refuses another account's code", async () => {
    const { owner: otherOwner } = await server.createTeam();
    await requestReset(otherOwner.email);

    const { body } = await confirmReset(await obtainResetCode(), otherOwner.email);

    expect(body.code).toBe('invalid_code');
  });

  test('does not store the code', async () => {
    expect(await searchTables(server.db, await obtainResetCode())).toEqual([]);
  });

  test('reports a failed send and keeps the previous code valid', async () => {
    const code = await obtainResetCode();
    server.mailbox.setRejecting(true);

    expect((await requestReset(owner.email)).body.code).toBe('mail_failed');
    expect((await confirmReset(code)).status).toBe(200);
  });

  test('mails a link to a page that opens the app with the code', async () => {
    const code = await obtainResetCode();
    const [url] = server.mailbox.listMails(owner.email)[0].text.match(/http\S+/);

    const { body } = await server.request('GET', url);

    expect(body).toContain(
      `dentwright://reset?email=${encodeURIComponent(owner.email)}&amp;code=${code}`,
    );
  });
});

describe('password change', () => {
  const changePassword = (currentPassword) =>
    owner.request('POST', '/auth/password', { currentPassword, newPassword: NEW_PASSWORD });

  test('replaces the password', async () => {
    await changePassword(owner.password);

    expect((await logIn(server, { ...owner, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('ends only the other sessions', async () => {
    const { token } = (await logIn(server, owner)).body;

    await changePassword(owner.password);

    expect((await server.request('GET', '/me', { token })).status).toBe(401);
    expect((await owner.request('GET', '/me')).status).toBe(200);
  });

  test('needs the current password', async () => {
    expect(await changePassword('not the password')).toMatchObject({
      status: 400,
      body: { fields: { currentPassword: 'Incorrect password' } },
    });
  });
});

describe('throttles', () => {
  const guessPasswords = (count, ip) =>
    countStatuses(count, () => logIn(server, { ...owner, password: 'guess', ip }));

  test('allow ten guesses at an account from one source, even in parallel', async () => {
    expect(await guessPasswords(14)).toEqual({ 401: 10, 429: 4 });
  });

  test('allow twenty guesses at an account from many sources', async () => {
    const email = createUniqueEmail();

    const counts = await countStatuses(22, (index) =>
      logIn(server, { email, ip: `127.0.1.${index}` }),
    );

    expect(counts).toEqual({ 404: 20, 429: 2 });
  });

  test('allow a hundred unknown addresses from one source', async () => {
    const counts = await countStatuses(102, () => logIn(server, { email: createUniqueEmail() }));

    expect(counts).toEqual({ 404: 100, 429: 2 });
  });

  test('let a colleague on the same network sign in while an account is blocked', async () => {
    const email = createUniqueEmail();
    await countStatuses(110, () => logIn(server, { email }));

    expect((await logIn(server, owner)).status).toBe(200);
  });

  test('let the owner sign in from elsewhere while one source is blocked', async () => {
    await guessPasswords(25, '127.0.0.2');

    expect((await logIn(server, owner)).status).toBe(200);
  });

  test('do not count successful sign-ins', async () => {
    await countStatuses(10, () => logIn(server, owner));

    expect((await logIn(server, owner)).status).toBe(200);
  });

  test('hold in a new server instance', async () => {
    await guessPasswords(10);

    await server.restart();

    expect((await logIn(server, owner)).body.code).toBe('too_many_attempts');
  });

  test('end after Retry-After', async () => {
    await guessPasswords(10);
    const { headers } = await logIn(server, owner);

    server.clock.advance(Number(headers['retry-after']) * 1000);

    expect((await logIn(server, owner)).status).toBe(200);
  });

  test('end with a password reset', async () => {
    await guessPasswords(10);

    await confirmReset(await obtainResetCode());

    expect((await logIn(server, { ...owner, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('allow five reset mails to an account', async () => {
    expect(await countStatuses(6, () => requestReset(owner.email))).toEqual({ 204: 5, 429: 1 });
  });

  test('count reset requests for an unknown address', async () => {
    const email = createUniqueEmail();

    expect(await countStatuses(6, () => requestReset(email))).toEqual({ 404: 5, 429: 1 });
  });
});
