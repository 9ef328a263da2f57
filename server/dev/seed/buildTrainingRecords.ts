import { randomUUID } from 'node:crypto';

import type { Race } from '../../src/races/raceSchemas.js';
import { fitnessNumberKindSchema } from '../../src/sync/athleteSchemas.js';
import type { SyncRecord } from '../../src/sync/contract.js';
import type { RecordData, SeedAthlete, SeedTraining, SingleValueKind } from './SeedAthlete.js';
import { getSundayNoon, getWeekStart, toLocalDate } from './seedDates.js';

const SINGLE_VALUE_KINDS = fitnessNumberKindSchema.exclude(['weeklyKm']).options;
const AVERAGED_WEEK_COUNT = 4;
const READINESS_WEEK_COUNT = 13;

type FitnessSummary = RecordData<'prediction'>['inputsSnapshot']['fitness'];

function buildNumberRecord(data: Omit<RecordData<'fitnessNumber'>, 'source'>): SyncRecord {
  return { type: 'fitnessNumber', id: randomUUID(), updatedAt: data.enteredAt, data: { ...data, source: 'typed' } };
}

export function buildNumberRecords({ sport, weeklyKm, history }: SeedTraining, now: Date): SyncRecord[] {
  const weeklyRecords = weeklyKm.map((value, index) => {
    const weeksAgo = weeklyKm.length - index;
    const weekStart = toLocalDate(getWeekStart(now, weeksAgo));
    const enteredAt = getSundayNoon(now, weeksAgo).toISOString();
    return buildNumberRecord({ kind: 'weeklyKm', sport, value, weekStart, enteredAt });
  });
  const otherRecords = SINGLE_VALUE_KINDS.flatMap((kind) =>
    (history[kind] ?? []).map(([weeksAgo, value]) =>
      buildNumberRecord({ kind, sport, value, enteredAt: getSundayNoon(now, weeksAgo).toISOString() }),
    ),
  );
  return [...weeklyRecords, ...otherRecords];
}

/** The numbers for `race` that were current `daysSinceLastUpdate` days after the Sunday of `weeksAgo`. */
export function summarizeTraining(
  athlete: SeedAthlete,
  { sport }: Pick<Race, 'sport'>,
  weeksAgo: number,
  daysSinceLastUpdate: number,
): FitnessSummary {
  const training = athlete.training.find((candidate) => candidate.sport === sport);
  if (!training) throw new Error(`Seed athlete has no training for the sport "${sport}"`);

  const getValue = (kind: SingleValueKind): number => {
    const entry = training.history[kind]?.findLast(([entryWeeksAgo]) => entryWeeksAgo >= weeksAgo);
    if (!entry) throw new Error(`Seed athlete has no ${kind} entry as of weeksAgo ${weeksAgo}`);
    return entry[1];
  };
  const weeks = training.weeklyKm.slice(0, training.weeklyKm.length - weeksAgo + 1).slice(-AVERAGED_WEEK_COUNT);
  const avgWeeklyKm = weeks.reduce((totalKm, weekKm) => totalKm + weekKm, 0) / weeks.length;
  const volume = { avgWeeklyKm, longestKm: getValue('longestKm'), daysSinceLastUpdate };

  if (sport === 'run') return { sport, thresholdPaceSecPerKm: getValue('thresholdPace'), ...volume };
  return { sport, massKg: athlete.profile.massKg, power60mW: getValue('power60m'), ...volume };
}

/** One point for each Sunday, on which the numbers are fresh and so earn all 20 points for freshness. */
export function buildReadinessRecords(athlete: SeedAthlete, goalRace: Race, now: Date): SyncRecord[] {
  return Array.from({ length: READINESS_WEEK_COUNT }, (_, index) => {
    const weeksAgo = READINESS_WEEK_COUNT - index;
    const { avgWeeklyKm, longestKm } = summarizeTraining(athlete, goalRace, weeksAgo, 0);
    const volumePoints = 50 * Math.min(1, avgWeeklyKm / (1.5 * goalRace.distanceKm));
    const longestPoints = 30 * Math.min(1, longestKm / (0.75 * goalRace.distanceKm));
    const sunday = getSundayNoon(now, weeksAgo);
    const date = toLocalDate(sunday);
    return {
      type: 'readinessPoint',
      id: `${goalRace.id}:${date}`,
      updatedAt: sunday.toISOString(),
      data: { raceId: goalRace.id, date, readiness: Math.round(volumePoints + longestPoints + 20) },
    };
  });
}
