import { startSmtpListener } from '../../../dev/smtpListener.js';
import { createMailer } from '../../../server/mail/createMailer.js';

test('sends nothing to a server without TLS when TLS is required', async () => {
  const mails = [];
  const listener = await startSmtpListener({ onMail: (mail) => mails.push(mail) });
  const mailer = createMailer({
    smtpUrl: listener.url,
    smtpRequiresTls: true,
    mailFrom: 'a@shop.test',
  });

  const sending = mailer.sendMail({ to: 'b@shop.test', subject: 'Code', text: '12345678' });

  await expect(sending.finally(listener.close)).rejects.toMatchObject({ cause: { code: 'ETLS' } });
  expect(mails).toEqual([]);
});
