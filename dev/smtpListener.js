import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback that delivers nothing. `onMail` receives each message as
 * `{from, to, subject, text, html}` before the sender gets its reply; if it throws, the message is
 * rejected. `to` is an array of addresses.
 */
export async function startSmtpListener({ port = 0, onMail }) {
  async function receiveMail(stream, envelope) {
    const { subject, text, html } = await simpleParser(stream);
    const to = envelope.rcptTo.map((recipient) => recipient.address);
    await onMail({ from: envelope.mailFrom.address, to, subject, text, html });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      receiveMail(stream, session.envelope).then(() => callback(), callback),
  });
  // A sender that dies during a message emits `error`, which would otherwise end this process.
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  const boundPort = socketServer.address().port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
