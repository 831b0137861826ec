import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { APP_VERSION_PATTERN } from './http/appVersion.js';
import { isLoopbackUrl } from './security/isLoopbackUrl.js';

const MIN_SECRET_LENGTH = 32;

class ConfigError extends Error {
  constructor(problems) {
    super(['Invalid settings:', ...problems].join('\n  '));
    this.name = 'ConfigError';
  }
}

const requiredTextSchema = z.string('is required');
const secretSchema = requiredTextSchema.min(
  MIN_SECRET_LENGTH,
  `must have ${MIN_SECRET_LENGTH}+ characters`,
);
const integerSchema = z.coerce.number('must be a number').int('must be an integer');

const createUrlSchema = (protocol, example) =>
  requiredTextSchema.pipe(z.url({ protocol, error: `must be a URL like ${example}`, abort: true }));

const httpsUrlSchema = createUrlSchema(/^https?$/, 'https://example.com').refine(
  (url) => url.startsWith('https:') || isLoopbackUrl(url),
  'must use https',
);

const fileContentsSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath, 'utf8');
  } catch (error) {
    context.addIssue(`cannot be read (${error.code}): ${filePath}`);
    return z.NEVER;
  }
});

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: integerSchema.min(2, 'must be at least 2').default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: integerSchema.min(0, 'must be 0 to 65535').max(65535, 'must be 0 to 65535').default(8443),
  PUBLIC_URL: httpsUrlSchema,
  TLS_CERT_FILE: fileContentsSchema.optional(),
  TLS_KEY_FILE: fileContentsSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDRs'),
      ),
    )
    .default([]),
  APP_SECRET: secretSchema,
  MEDIA_DIRECTORY: requiredTextSchema,
  LEDGER_DIRECTORY: requiredTextSchema,
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://user:password@mail.example.com:587').refine(
    // Nodemailer reads the query as options, which could turn TLS off.
    (url) => new URL(url).search === '',
    'must not have a query string',
  ),
  MAIL_FROM: requiredTextSchema.includes('@', 'must contain an e-mail address'),
  BILLING_PORTAL_URL: httpsUrlSchema,
  BILLING_SECRET: secretSchema,
  MINIMUM_APP_VERSION: z.string().regex(APP_VERSION_PATTERN, 'must be like 1.4.0').default('1.0.0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function listTransportProblems({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES }) {
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  }
  if (!TLS_CERT_FILE && !TRUSTED_PROXIES) {
    return ['TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES'];
  }
  return [];
}

/** Validates `environment`. Throws a ConfigError that lists every invalid setting. */
export function loadConfig(environment) {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { data: settings, error } = environmentSchema.safeParse(variables);
  const problems = [
    ...(error?.issues ?? []).map((issue) => `${issue.path[0]} ${issue.message}`),
    ...listTransportProblems(variables),
  ];
  if (problems.length > 0) throw new ConfigError(problems);

  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    tls: variables.TLS_CERT_FILE
      ? { cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE }
      : null,
    trustedProxies: settings.TRUSTED_PROXIES,
    appSecret: settings.APP_SECRET,
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    ledgerDirectory: path.resolve(settings.LEDGER_DIRECTORY),
    smtpUrl: settings.SMTP_URL,
    smtpRequiresTls: !isLoopbackUrl(settings.SMTP_URL),
    mailFrom: settings.MAIL_FROM,
    billingPortalUrl: settings.BILLING_PORTAL_URL,
    billingSecret: settings.BILLING_SECRET,
    minimumAppVersion: settings.MINIMUM_APP_VERSION,
    logLevel: settings.LOG_LEVEL,
  };
}
