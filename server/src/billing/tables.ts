import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../account/tables.js';

export const purchases = pgTable(
  'purchases',
  {
    /** The store's id of the subscription. As the primary key, it binds a purchase to one account. */
    id: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('purchases_account_index').on(table.accountId)],
);
