import { z } from 'zod';

import { readValue, type ReadOutcome } from './readValue';
import { encodeValue } from './storageFormat';
import { SESSION_KEY } from './storageKeys';
import { flushWrites, listKeys, queueWrite, removeKeys } from './writeQueue';

const sessionFormat = { schema: z.object({ accountId: z.string(), email: z.string() }) };

/** The account that the token in the `TokenStore` belongs to. */
export type Session = z.infer<typeof sessionFormat.schema>;

export function readSession(): Promise<ReadOutcome<Session>> {
  return readValue(SESSION_KEY, sessionFormat);
}

/** Resolves to whether `session` is in storage. */
export function saveSession(session: Session): Promise<boolean> {
  queueWrite({ key: SESSION_KEY, serialize: () => encodeValue(sessionFormat, session) });
  return flushWrites();
}

/** Also removes quarantined copies. */
export async function removeSession(): Promise<void> {
  await removeKeys(await listKeys(SESSION_KEY));
}
