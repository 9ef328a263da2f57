import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/Database.js';
import { ApiError } from '../http/ApiError.js';
import { signInCodes } from './tables.js';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

export function generateRandomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function hashWithSecret(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}

export function hashCode(secret: string, email: string, code: string): HashedCode {
  return { emailHash: hashWithSecret(secret, email), codeHash: hashWithSecret(secret, `${email}:${code}`) };
}

/** Stores a code in place of any earlier code for the same address. */
export async function saveCode(database: Queryable, { emailHash, codeHash }: HashedCode, now: Date): Promise<void> {
  const state = { codeHash, attemptCount: 0, expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES) };
  await database
    .insert(signInCodes)
    .values({ emailHash, ...state })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: state });
}

/**
 * Deletes the stored code if it matches, and otherwise counts the attempt. The rejection is returned, not thrown, so
 * that `transaction` commits the count. The row lock serializes parallel attempts.
 */
export async function consumeCode(
  transaction: Queryable,
  { emailHash, codeHash }: HashedCode,
  now: Date,
): Promise<ApiError | undefined> {
  const hasEmailHash = eq(signInCodes.emailHash, emailHash);
  const [storedCode] = await transaction.select().from(signInCodes).where(hasEmailHash).for('update');

  if (!storedCode || storedCode.expiresAt <= now) {
    return new ApiError('code_expired', 'The code has expired or was already used');
  }
  if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    return new ApiError('code_attempts_exceeded', `The code was disabled after ${MAX_ATTEMPT_COUNT} failed attempts`);
  }
  if (storedCode.codeHash !== codeHash) {
    await transaction
      .update(signInCodes)
      .set({ attemptCount: storedCode.attemptCount + 1 })
      .where(hasEmailHash);
    return new ApiError('code_invalid', 'The code is incorrect');
  }

  await transaction.delete(signInCodes).where(hasEmailHash);
  return undefined;
}
