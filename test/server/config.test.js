import { loadConfig } from '../../server/config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://dentwright@db.example.com/dentwright',
  PUBLIC_URL: 'https://api.example.com/',
  TRUSTED_PROXIES: '127.0.0.1, ::1/128',
  APP_SECRET: 'a'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/dentwright/media',
  LEDGER_DIRECTORY: '/var/lib/dentwright/ledger',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'mail@example.com',
  BILLING_PORTAL_URL: 'https://billing.example.com',
  BILLING_SECRET: 'b'.repeat(32),
};

test('normalizes valid settings', () => {
  expect(loadConfig(VALID_ENVIRONMENT)).toMatchObject({
    publicUrl: 'https://api.example.com',
    trustedProxies: ['127.0.0.1', '::1/128'],
  });
});

test.each([
  [{ TRUSTED_PROXIES: '' }, 'TLS is required'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses'],
  [{ TLS_CERT_FILE: 'missing.pem' }, 'TLS_CERT_FILE cannot be read'],
  [{ PUBLIC_URL: 'http://api.example.com' }, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'api.example.com' }, 'PUBLIC_URL must be a URL'],
  [{ APP_SECRET: 'short' }, 'APP_SECRET must have 32+ characters'],
  [{ PORT: 'https' }, 'PORT must be a number'],
  [{ SMTP_URL: 'smtp://mail.example.com?ignoreTLS=true' }, 'SMTP_URL must not have a query'],
])('refuses %j', (overrides, expectedMessage) => {
  expect(() => loadConfig({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

test('reports all missing settings at once', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL is required[^]*BILLING_SECRET is required/);
});

test.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://127.0.0.1.example.com', true],
  ['smtp://127.0.0.1:25', false],
  ['smtp://localhost', false],
])('SMTP at %s requires TLS: %s', (SMTP_URL, expected) => {
  expect(loadConfig({ ...VALID_ENVIRONMENT, SMTP_URL }).smtpRequiresTls).toBe(expected);
});
