import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { loadConfig } from '../../server/config.js';
import { API_PATH, BILLING_PORTAL_PATH } from '../browser/paths.js';
import { createLoopbackCertificate } from './certificate.js';

export const STATE_DIRECTORY = fileURLToPath(new URL('../../.cache/dev', import.meta.url));

/** Returns the server's `config`, and the path of the certificate that it serves. */
export async function createDevelopmentConfig({
  databaseUrl,
  databaseName,
  apiPort,
  appUrl,
  smtpUrl,
}) {
  const directory = path.join(STATE_DIRECTORY, databaseName);
  const certificatePath = path.join(directory, 'certificate.pem');
  const keyPath = path.join(directory, 'key.pem');
  const { cert, key } = await createLoopbackCertificate();
  await mkdir(directory, { recursive: true });
  await writeFile(certificatePath, cert);
  await writeFile(keyPath, key, { mode: 0o600 });

  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(apiPort),
    PUBLIC_URL: `${appUrl}${API_PATH}`,
    TLS_CERT_FILE: certificatePath,
    TLS_KEY_FILE: keyPath,
    // Constant, because the database outlives a checkout and its records are sealed with this.
    APP_SECRET: 'development-only-app-secret-not-for-production',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    LEDGER_DIRECTORY: path.join(directory, 'ledger'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Dentwright <mail@dentwright.test>',
    BILLING_PORTAL_URL: `${appUrl}${BILLING_PORTAL_PATH}`,
    BILLING_SECRET: 'development-only-billing-secret-not-for-production',
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  });
  return { config, certificatePath };
}
