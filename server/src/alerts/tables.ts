import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../account/tables.js';
import { sessions } from '../auth/tables.js';
import type { DistanceBand, Sport, SurfaceKind } from '../races/raceSchemas.js';
import { races } from '../races/tables.js';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    sport: text().$type<Sport>().notNull(),
    homeLat: doublePrecision(),
    homeLon: doublePrecision(),
    distanceBand: text().$type<DistanceBand>(),
    maxTravelKm: doublePrecision(),
    months: integer().array().notNull(),
    surface: text().$type<SurfaceKind>(),
    active: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('alerts_account_index').on(table.accountId)],
);

/** The races in the alert window, with the attributes that alerts were last matched against. */
export const availableRaces = pgTable('available_races', {
  raceId: text()
    .primaryKey()
    .references(() => races.id, { onDelete: 'cascade' }),
  sport: text().notNull(),
  distanceBand: text().notNull(),
  surface: text().notNull(),
  month: integer().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
});

/** A match is held until it has `sentAt`. From then on it is an AlertSend and counts against that month. */
export const alertMatches = pgTable(
  'alert_matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    alertId: uuid().references(() => alerts.id, { onDelete: 'set null' }),
    raceId: text()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    matchedAt: timestamp({ withTimezone: true }).notNull(),
    sentAt: timestamp({ withTimezone: true }),
    isPushPending: boolean().notNull().default(false),
  },
  (table) => [
    unique('alert_matches_account_race_unique').on(table.accountId, table.raceId),
    index('alert_matches_account_sent_index').on(table.accountId, table.sentAt),
    index('alert_matches_alert_index').on(table.alertId),
    index('alert_matches_push_pending_index')
      .on(table.accountId)
      .where(sql`is_push_pending`),
  ],
);

export const pushRegistrations = pgTable('push_registrations', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  pushToken: text().notNull().unique('push_registrations_token_unique'),
});
