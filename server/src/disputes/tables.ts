import { integer, json, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../account/tables.js';
import type { Dispute } from './contract.js';

export const disputes = pgTable(
  'disputes',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Chosen by the client, and therefore unique only within an account. */
    id: uuid().notNull(),
    /** The number by which an operator addresses the dispute. */
    ticketNumber: integer().notNull().generatedAlwaysAsIdentity().unique('disputes_ticket_number_unique'),
    targetType: text().$type<Dispute['targetType']>().notNull(),
    targetId: text().notNull(),
    targetLabel: text().notNull(),
    note: text().notNull(),
    values: json().$type<Dispute['values']>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    reply: text(),
    resolvedAt: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);
