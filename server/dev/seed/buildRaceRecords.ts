import type { Race } from '../../src/races/raceSchemas.js';
import type { SyncRecord } from '../../src/sync/contract.js';
import { summarizeTraining } from './buildTrainingRecords.js';
import type { RecordData, SeedAthlete, SeedPastRace, SeedUpcomingRace } from './SeedAthlete.js';
import { getSundayNoon, toLocalDate } from './seedDates.js';

const TRACKED_WEEKS_AGO = 14;

function buildTrackedRaceRecord(race: Race, addedAt: string, state: Omit<SeedUpcomingRace, 'seriesId'>): SyncRecord {
  const data: RecordData<'trackedRace'> = {
    raceId: race.id,
    isGoal: false,
    role: 'none',
    ...state,
    goalChosenAt: state.isGoal ? addedAt : undefined,
    roleChosenAt: state.role ? addedAt : undefined,
    catalogDate: race.date,
    addedAt,
  };
  return { type: 'trackedRace', id: race.id, updatedAt: addedAt, data };
}

export function buildUpcomingRaceRecord({ seriesId, ...state }: SeedUpcomingRace, race: Race, now: Date): SyncRecord {
  return buildTrackedRaceRecord(race, getSundayNoon(now, TRACKED_WEEKS_AGO).toISOString(), state);
}

/** The id contains the date, so athletes seeded in different weeks each keep the edition that they raced. */
export function buildPastRace({ race, weeksAgo }: SeedPastRace, now: Date): Race {
  const date = toLocalDate(getSundayNoon(now, weeksAgo));
  const id = `${race.name.toLowerCase().replaceAll(' ', '-')}-${date}`;
  return { ...race, id, date, countryCode: 'GB', registrationUrlOpen: false, isEstimated: false, isCancelled: false };
}

export function buildPastRaceRecords(athlete: SeedAthlete, pastRace: SeedPastRace, now: Date): SyncRecord[] {
  const { weeksAgo, completion } = pastRace;
  const race = buildPastRace(pastRace, now);
  const addedAt = getSundayNoon(now, weeksAgo + 3).toISOString();
  if (!completion) return [buildTrackedRaceRecord(race, addedAt, { status: 'registered' })];

  const { id, distanceKm, gainM, surface } = race;
  const updatedAt = getSundayNoon(now, weeksAgo).toISOString();
  const prediction: RecordData<'prediction'> = {
    ...completion.prediction,
    raceId: id,
    trackedRaceId: id,
    raceDate: race.date,
    inputsSnapshot: {
      // The entries made before race day end on the previous Sunday.
      fitness: summarizeTraining(athlete, race, weeksAgo + 1, 7),
      course: { distanceKm, gainM, surface },
    },
    computedAt: updatedAt,
  };

  const { lowSec, midSec, highSec } = prediction;
  const { finishSec } = completion.result;
  const result: RecordData<'result'> = {
    ...completion.result,
    trackedRaceId: id,
    didFinish: finishSec !== undefined,
    range: { lowSec, midSec, highSec },
    insideRange: finishSec === undefined ? undefined : lowSec <= finishSec && finishSec <= highSec,
    loggedAt: updatedAt,
  };

  return [
    buildTrackedRaceRecord(race, addedAt, { status: 'completed' }),
    { type: 'prediction', id, updatedAt, data: prediction },
    { type: 'result', id, updatedAt, data: result },
  ];
}
