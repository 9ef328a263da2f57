import type { Race, RideFitnessSummary, RunFitnessSummary } from '../../src/api/schema.generated';
import type { Athlete, FitnessNumber, Result, TrackedRace } from '../../src/lib/records';

/** A Monday. */
export const TODAY = '2027-01-11';

/** The ISO timestamp of a local date and time, so that a test means the same in every time zone. */
export function buildTimestamp(date = TODAY, time = '12:00'): string {
  return new Date(`${date}T${time}`).toISOString();
}

let nextEntryIndex = 0;

/** A flat 10 km road run, 21 weeks after `TODAY`. */
export function buildRace(overrides: Partial<Race> = {}): Race {
  return {
    id: 'r_100',
    name: 'Riverside 10K',
    date: '2027-06-06',
    city: 'London',
    countryCode: 'GB',
    lat: 51.5,
    lon: -0.12,
    distanceKm: 10,
    gainM: 0,
    surface: { road: 1, gravel: 0, trail: 0 },
    sport: 'run',
    registrationUrlOpen: true,
    isEstimated: false,
    isCancelled: false,
    ...overrides,
  };
}

export function buildAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return {
    id: '00000000-0000-4000-8000-a00000000001',
    sport: 'run',
    unitSystem: 'metric',
    massKg: 75,
    completedOnboardingStepCount: 3,
    isOnboarded: true,
    createdAt: buildTimestamp(),
    updatedAt: buildTimestamp(),
    ...overrides,
  };
}

/** A threshold pace of 5:00 /km entered on `TODAY`, with a unique id. */
export function buildFitnessNumber(overrides: Partial<FitnessNumber> = {}): FitnessNumber {
  const enteredAt = overrides.enteredAt ?? buildTimestamp();
  nextEntryIndex += 1;
  return {
    id: `00000000-0000-4000-8000-${String(nextEntryIndex).padStart(12, '0')}`,
    kind: 'thresholdPace',
    sport: 'run',
    value: 300,
    source: 'typed',
    enteredAt,
    updatedAt: enteredAt,
    ...overrides,
  };
}

/** The entries behind `buildRunFitness()`: 5:00 /km, 40 km in each of the four weeks before `TODAY`, longest 16 km. */
export function buildRunnerEntries(enteredAt = buildTimestamp()): FitnessNumber[] {
  return [
    buildFitnessNumber({ enteredAt }),
    buildFitnessNumber({ kind: 'longestKm', value: 16, enteredAt }),
    ...['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'].map((weekStart) =>
      buildFitnessNumber({ kind: 'weeklyKm', value: 40, weekStart, enteredAt }),
    ),
  ];
}

export function buildRunFitness(overrides: Partial<RunFitnessSummary> = {}): RunFitnessSummary {
  return {
    sport: 'run',
    thresholdPaceSecPerKm: 300,
    avgWeeklyKm: 40,
    longestKm: 16,
    daysSinceLastUpdate: 0,
    ...overrides,
  };
}

export function buildRideFitness(overrides: Partial<RideFitnessSummary> = {}): RideFitnessSummary {
  return {
    sport: 'ride',
    massKg: 75,
    power60mW: 250,
    avgWeeklyKm: 170,
    longestKm: 95,
    daysSinceLastUpdate: 0,
    ...overrides,
  };
}

/** `id` follows `raceId`, as in the app. */
export function buildTrackedRace(overrides: Partial<TrackedRace> = {}): TrackedRace {
  const raceId = overrides.raceId ?? overrides.id ?? 'r_100';
  return {
    id: raceId,
    raceId,
    status: 'interested',
    isGoal: false,
    role: 'none',
    catalogDate: '2027-06-06',
    addedAt: buildTimestamp(),
    updatedAt: buildTimestamp(),
    ...overrides,
  };
}

/** A finish in 50:30, inside a range of 48:00–52:00. `id` follows `trackedRaceId`, as in the app. */
export function buildResult(overrides: Partial<Result> = {}): Result {
  const trackedRaceId = overrides.trackedRaceId ?? overrides.id ?? 'r_100';
  return {
    id: trackedRaceId,
    trackedRaceId,
    didFinish: true,
    finishSec: 3030,
    effort: 7,
    range: { lowSec: 2880, midSec: 3000, highSec: 3120 },
    insideRange: true,
    loggedAt: buildTimestamp(),
    updatedAt: buildTimestamp(),
    ...overrides,
  };
}
