import { createTransport } from 'nodemailer';

// Nodemailer's defaults run to minutes; the app's request times out after 10 s.
const TIMEOUT_MS = 8000;

/** Returns a mailer: `sendMail({ to, subject, text })` and `close()`. */
export function createSmtpMailer({ smtpUrl, from }) {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
}
