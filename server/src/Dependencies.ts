import type { Logger } from 'pino';

import type { PushSender } from './alerts/PushSender.js';
import type { Mailer } from './auth/Mailer.js';
import type { SignInLimits } from './auth/signInLimits.js';
import type { ReceiptVerifier } from './billing/ReceiptVerifier.js';
import type { Database } from './database/Database.js';

/** Everything that differs between the production entry, the dev entry and the tests. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  getNow: () => Date;
  mailer: Mailer;
  generateCode: (email: string) => string;
  /** The key of the hashes of sign-in codes, email addresses and client addresses. */
  authSecret: string;
  signInLimits: SignInLimits;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  receiptVerifier: ReceiptVerifier;
  pushSender: PushSender;
}
