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
  const { hostname, searchParams } = new URL(url);
  const transport = createTransport({
    url,
    // By default, nodemailer sends in the clear if the server, or an attacker in between, offers no STARTTLS.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(hostname) && searchParams.get('requireTLS') !== 'false',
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
