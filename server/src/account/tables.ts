import { bigint, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Every table with an athlete's data references this one with `ON DELETE CASCADE`. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** The IANA time zone that a device last reported. */
  timeZone: text().notNull().default('UTC'),
  /** The last version assigned to a sync record of this account. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** The number of its sync records, deletion markers included. */
  syncRecordCount: integer().notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Hashes of tokens whose account was deleted. Nothing links a row to that account. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
