// Runs as a child process, because Node reads NODE_EXTRA_CA_CERTS only at start.
import { createMailer } from '../../../server/mail/createMailer.js';

const [smtpUrl] = process.argv.slice(2);
const mailer = createMailer({ smtpUrl, smtpRequiresTls: true, mailFrom: 'a@shop.test' });
await mailer.sendMail({ to: 'b@shop.test', subject: 'Code', text: '12345678' });
