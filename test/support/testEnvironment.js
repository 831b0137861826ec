import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpListener } from '../../dev/smtpListener.js';
import { createTestDatabase } from './testDatabase.js';

async function startMailbox() {
  const mails = [];
  let isRejecting = false;
  const listener = await startSmtpListener({
    onMail(mail) {
      if (isRejecting) throw new Error(`Mailbox unavailable: ${mail.to}`);
      mails.push(mail);
    },
  });
  const listMails = (email) => mails.filter((mail) => mail.to.includes(email));

  return {
    url: listener.url,
    close: listener.close,
    listMails,
    /** Returns the one-time code in the newest mail to `email`. */
    readCode: (email) =>
      listMails(email)
        .at(-1)
        .text.match(/\b\d{8}\b/)[0],
    setRejecting(value) {
      isRejecting = value;
    },
  };
}

/** Creates a database, directories and an SMTP listener, and the server `variables` for them. */
export async function createTestEnvironment() {
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'dentwright-test-'));
  const mailbox = await startMailbox();

  return {
    database,
    directory,
    mailbox,
    variables: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      TRUSTED_PROXIES: '127.0.0.1',
      APP_SECRET: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      LEDGER_DIRECTORY: path.join(directory, 'ledger'),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Dentwright <mail@dentwright.test>',
      BILLING_PORTAL_URL: 'https://billing.dentwright.test/portal',
      BILLING_SECRET: randomBytes(32).toString('hex'),
      LOG_LEVEL: 'error',
    },
    async remove() {
      await mailbox.close();
      await database.drop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
