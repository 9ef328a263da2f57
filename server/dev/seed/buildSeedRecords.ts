import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';

import type { Race } from '../../src/races/raceSchemas.js';
import type { SyncRecord } from '../../src/sync/contract.js';
import { buildPastRaceRecords, buildUpcomingRaceRecord } from './buildRaceRecords.js';
import { buildNumberRecords, buildReadinessRecords } from './buildTrainingRecords.js';
import type { RecordData, SeedAthlete, SeedChatExchange } from './SeedAthlete.js';
import { getSundayNoon } from './seedDates.js';

export interface SeedContext {
  accountId: string;
  now: Date;
  getNextEdition: (seriesId: string) => Race;
}

function buildAthleteRecord({ profile, training }: SeedAthlete, { accountId, now }: SeedContext): SyncRecord {
  const weekCount = Math.max(...training.map(({ weeklyKm }) => weeklyKm.length));
  const createdAt = getSundayNoon(now, weekCount).toISOString();
  const data = { ...profile, massUpdatedAt: createdAt, completedOnboardingStepCount: 3, isOnboarded: true, createdAt };
  return { type: 'athlete', id: accountId, updatedAt: createdAt, data };
}

function buildChatRecords(exchange: SeedChatExchange, { now, getNextEdition }: SeedContext): SyncRecord[] {
  const { seriesId, ...action } = exchange.action;
  const proposedAction = { ...action, raceId: seriesId && getNextEdition(seriesId).id };
  const sentAt = getSundayNoon(now, exchange.weeksAgo);
  const messages: RecordData<'chatMessage'>[] = [
    { role: 'user', text: exchange.request, at: sentAt.toISOString() },
    {
      role: 'assistant',
      text: exchange.answer,
      proposedAction,
      confirmed: true,
      at: addSeconds(sentAt, 1).toISOString(),
    },
  ];
  return messages.map((data) => ({ type: 'chatMessage', id: randomUUID(), updatedAt: data.at, data }));
}

export function buildSeedRecords(athlete: SeedAthlete, context: SeedContext): SyncRecord[] {
  const { now, getNextEdition } = context;
  const goals = athlete.upcomingRaces.filter(({ isGoal }) => isGoal);
  return [
    buildAthleteRecord(athlete, context),
    ...athlete.training.flatMap((training) => buildNumberRecords(training, now)),
    ...athlete.upcomingRaces.map((upcoming) =>
      buildUpcomingRaceRecord(upcoming, getNextEdition(upcoming.seriesId), now),
    ),
    ...goals.flatMap(({ seriesId }) => buildReadinessRecords(athlete, getNextEdition(seriesId), now)),
    ...athlete.pastRaces.flatMap((pastRace) => buildPastRaceRecords(athlete, pastRace, now)),
    ...(athlete.chat ?? []).flatMap((exchange) => buildChatRecords(exchange, context)),
  ];
}
