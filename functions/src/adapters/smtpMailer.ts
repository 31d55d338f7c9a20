import { createTransport } from 'nodemailer';

import type { Mailer } from '../dependencies';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  /** `smtps://user:password@host:465`, or `smtp://…:587?requireTLS=true`. */
  url: string;
  fromAddress: string;
  /** Applies to the connection, the greeting and each later reply. */
  timeoutMs?: number;
}

/** `getSettings` is called for each mail, because secrets have no value during deployment. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      const { url, fromAddress, timeoutMs = DEFAULT_TIMEOUT_MS } = getSettings();
      const transport = createTransport({
        url,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
        dnsTimeout: timeoutMs,
      });
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ from: fromAddress, to: { name: '', address: to }, subject, text });
    },
  };
}
