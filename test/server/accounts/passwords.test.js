import { HOUR_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { buildWrongCode, countStatuses, logIn } from '../../support/accountRequests.js';
import { searchTables } from '../../support/searchStorage.js';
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

  test('ends the other sessions', async () => {
    await confirmReset(await obtainResetCode());

    expect((await owner.request('GET', '/me')).status).toBe(401);
  });

  test('starts a new session', async () => {
    const { token } = (await confirmReset(await obtainResetCode())).body;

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

  test('reports a failed send', async () => {
    server.mailbox.setRejecting(true);

    expect((await requestReset(owner.email)).body.code).toBe('mail_failed');
  });

  test('keeps the previous code valid after a failed send', async () => {
    const code = await obtainResetCode();
    server.mailbox.setRejecting(true);
    await requestReset(owner.email);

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
