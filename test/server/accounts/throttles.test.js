import { HOUR_MS } from '@dentwright/domain/dates/durations.js';
import { countStatuses, logIn } from '../../support/accountRequests.js';
import { createUniqueEmail } from '../../support/testAccounts.js';
import { startTestServer } from '../../support/testServer.js';

const NEW_PASSWORD = 'a different password';

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  // Expires the previous test's throttles.
  server.clock.advance(HOUR_MS);
  ({ owner } = await server.createTeam());
});

const requestReset = (email) => server.request('POST', '/auth/reset', { body: { email } });

describe('sign-in throttles', () => {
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

    await requestReset(owner.email);
    const code = server.mailbox.readCode(owner.email);
    await server.request('POST', '/auth/reset/confirm', {
      body: { email: owner.email, code, password: NEW_PASSWORD },
    });

    expect((await logIn(server, { ...owner, password: NEW_PASSWORD })).status).toBe(200);
  });
});

describe('reset throttles', () => {
  test('allow five reset mails to an account', async () => {
    expect(await countStatuses(6, () => requestReset(owner.email))).toEqual({ 204: 5, 429: 1 });
  });

  test('count reset requests for an unknown address', async () => {
    const email = createUniqueEmail();

    expect(await countStatuses(6, () => requestReset(email))).toEqual({ 404: 5, 429: 1 });
  });
});
