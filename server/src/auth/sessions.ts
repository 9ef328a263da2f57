import { createHash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, sql } from 'drizzle-orm';

import { deletedAccountTokens } from '../account/tables.js';
import type { Queryable } from '../database/Database.js';
import { AccountDeletedError, ApiError } from '../http/ApiError.js';
import { sessions } from './tables.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 180;
const RENEWAL_INTERVAL_DAYS = 1;

export interface Session {
  id: string;
  accountId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the token, of which only a hash is stored. */
export async function createSession(database: Queryable, accountId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insert(sessions)
    .values({ accountId, tokenHash: hashToken(token), expiresAt: addDays(now, SESSION_LIFETIME_DAYS) });
  return token;
}

export async function revokeSession(database: Queryable, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

async function createRejection(database: Queryable, tokenHash: string): Promise<ApiError> {
  const matchCount = await database.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash));
  if (matchCount > 0) return new AccountDeletedError();
  return new ApiError('unauthorized', 'The session token is unknown, revoked or expired');
}

/** The returned function resolves a token to its session and extends the session's lifetime. */
export function createAuthenticator(
  database: Queryable,
  getNow: () => Date,
): (token: string | undefined) => Promise<Session> {
  const sessionQuery = database
    .select({ id: sessions.id, accountId: sessions.accountId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('select_session');

  return async (token) => {
    if (token === undefined) throw new ApiError('unauthorized', 'Expected a Bearer token');

    const now = getNow();
    const tokenHash = hashToken(token);
    const [session] = await sessionQuery.execute({ tokenHash, now });
    if (!session) throw await createRejection(database, tokenHash);

    const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
    if (addDays(session.expiresAt, RENEWAL_INTERVAL_DAYS) < expiresAt) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
    }
    return { id: session.id, accountId: session.accountId };
  };
}
