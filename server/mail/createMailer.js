import nodemailer from 'nodemailer';
import { ApiError } from '../errors/ApiError.js';

const SMTP_TIMEOUT_MS = 10_000;

class MailError extends ApiError {
  constructor(cause) {
    super(502, 'mail_failed', "We couldn't send the e-mail. Check the address and try again.");
    this.cause = cause;
  }
}

/** `sendMail` resolves once the SMTP server has accepted the message, or throws a MailError. */
export function createMailer({ smtpUrl, smtpRequiresTls, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: smtpRequiresTls,
    // A local relay has no certificate for its loopback address.
    ignoreTLS: !smtpRequiresTls,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text });
      } catch (error) {
        throw new MailError(error);
      }
    },
  };
}
