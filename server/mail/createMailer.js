import nodemailer from 'nodemailer';
import { ApiError } from '../errors/ApiError.js';
import { isLoopbackUrl } from '../security/isLoopbackUrl.js';

const SMTP_TIMEOUT_MS = 10_000;

export class MailError extends ApiError {
  constructor(cause) {
    super(502, 'mail_failed', "We couldn't send the e-mail. Check the address and try again.");
    this.cause = cause;
  }
}

export function createTransportOptions(smtpUrl) {
  const isLoopback = isLoopbackUrl(smtpUrl);
  return {
    url: smtpUrl,
    requireTLS: !isLoopback,
    // A local relay has no certificate for its loopback address.
    ignoreTLS: isLoopback,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

/** `sendMail` resolves once the SMTP server has accepted the message, or throws a MailError. */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(createTransportOptions(smtpUrl));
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
