import { sql } from 'drizzle-orm';
import { bigint, json, pgTable, primaryKey, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../account/tables.js';
import type { SyncRecord } from './contract.js';

export const syncRecords = pgTable(
  'sync_records',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    type: text().$type<SyncRecord['type']>().notNull(),
    id: text().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    /** Null marks a deletion. Unlike `jsonb`, `json` accepts NUL and unpaired surrogates in an athlete's text. */
    data: json().$type<NonNullable<SyncRecord['data']>>(),
    /** The position in the account's change sequence, which a cursor refers to. */
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.type, table.id] }),
    // The predicate is always true. It keeps lookups by id off this index, with which they scan the whole account.
    uniqueIndex('sync_records_version_index')
      .on(table.accountId, table.version)
      .where(sql`version > 0`),
  ],
);
