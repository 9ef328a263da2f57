import { createTransport } from 'nodemailer';

import { buildSignInMessage } from './buildSignInMessage.js';
import type { Mailer } from './Mailer.js';

// Below the app's request timeout of 10 s, so that the app receives `mail_unavailable`.
const DEFAULT_TIMEOUT_MS = 7000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface SmtpSettings {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(url).hostname),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({ from, to: { name: '', address: email }, ...buildSignInMessage(code) });
    },
  };
}
