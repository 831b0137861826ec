import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createLoopbackCertificate } from '../../../dev/stack/certificate.js';
import { createMailer } from '../../../server/mail/createMailer.js';
import { spawnScript } from '../../support/serverProcess.js';

const CREDENTIALS = { username: 'mailer@shop.test', password: 'p@ss:w/rd#1' };

let certificate, directory, smtpServer, deliveries;
const getCertificatePath = () => path.join(directory, 'cert.pem');

beforeAll(async () => {
  certificate = await createLoopbackCertificate();
  directory = await mkdtemp(path.join(tmpdir(), 'dentwright-test-'));
  await writeFile(getCertificatePath(), certificate.cert);
});
afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));
afterAll(() => rm(directory, { recursive: true }));

/** Returns the server's URL, with CREDENTIALS in it. */
async function startSmtpServer(protocol, options) {
  deliveries = [];
  smtpServer = new SMTPServer({
    ...certificate,
    secure: protocol === 'smtps',
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onAuth: ({ username, password }, session, callback) =>
      callback(null, { user: { username, password } }),
    async onData(stream, { secure, user }, callback) {
      deliveries.push({ secure, user, message: await text(stream) });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate ends the handshake, which the server emits as an error.
  smtpServer.on('error', () => {});
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  const userInfo = Object.values(CREDENTIALS).map(encodeURIComponent).join(':');
  return `${protocol}://${userInfo}@127.0.0.1:${socketServer.address().port}`;
}

function sendMail(smtpUrl) {
  const mailer = createMailer({ smtpUrl, smtpRequiresTls: true, mailFrom: 'a@shop.test' });
  return mailer.sendMail({ to: 'b@shop.test', subject: 'Code', text: '12345678' });
}

test.each(['smtp', 'smtps'])('an %s URL signs in and delivers over TLS', async (protocol) => {
  const smtpUrl = await startSmtpServer(protocol);

  const { exited } = spawnScript('../server/mail/sendTlsMail.js', [smtpUrl], {
    NODE_EXTRA_CA_CERTS: getCertificatePath(),
  });

  expect(await exited).toMatchObject({ exitCode: 0 });
  expect(deliveries).toEqual([
    { secure: true, user: CREDENTIALS, message: expect.stringContaining('12345678') },
  ]);
});

test.each(['smtp', 'smtps'])('an %s URL refuses an untrusted certificate', async (protocol) => {
  const error = await sendMail(await startSmtpServer(protocol)).catch((rejection) => rejection);

  expect(error.cause.message).toMatch(/self.signed certificate/);
  expect(deliveries).toEqual([]);
});

test('sends nothing to a server without TLS', async () => {
  const smtpUrl = await startSmtpServer('smtp', { disabledCommands: ['STARTTLS'] });

  await expect(sendMail(smtpUrl)).rejects.toMatchObject({ cause: { code: 'ETLS' } });
  expect(deliveries).toEqual([]);
});
