import { getDateInDays } from './seedAccount';

/** With this threshold pace, in s/km, a flat 10 km has a middle time of 50:00. */
const FIFTY_MINUTE_PACE = 303.13;

function buildRecord(type, id, data) {
  return { type, id, updatedAt: new Date().toISOString(), data };
}

/** A tracked race for a race that `seedAccount` cannot find by name, because it is past or cancelled. */
export function buildTrackedRaceRecord(raceId: string, dayOffset: number, overrides = {}) {
  const addedAt = new Date().toISOString();
  const data = { raceId, status: 'registered', isGoal: false, role: 'none', addedAt };
  return buildRecord('trackedRace', raceId, { ...data, catalogDate: getDateInDays(dayOffset), ...overrides });
}

/** Mersey Meadows 10K, three days ago, with a frozen range of 48:00–52:00 and no result. */
export function buildUnloggedRaceRecords(overrides = {}) {
  const raceId = 'dev-past-10k';
  const trackedRace = buildTrackedRaceRecord(raceId, -3, { dateOverride: getDateInDays(-3), ...overrides });
  const fitness = { sport: 'run', thresholdPaceSecPerKm: FIFTY_MINUTE_PACE, avgWeeklyKm: 40, longestKm: 16 };
  const prediction = buildRecord('prediction', raceId, {
    raceId,
    trackedRaceId: raceId,
    raceDate: getDateInDays(-3),
    lowSec: 2880,
    midSec: 3000,
    highSec: 3120,
    conservativeSec: 3300,
    limiter: 'distance',
    fitScore: 100,
    readiness: 100,
    inputsSnapshot: {
      fitness: { ...fitness, daysSinceLastUpdate: 0 },
      course: { distanceKm: 10, gainM: 0, surface: { road: 1, gravel: 0, trail: 0 } },
    },
    computedAt: new Date().toISOString(),
  });
  return [trackedRace, prediction];
}

/** One readiness point for each `[dayOffset, readiness]` pair. */
export function buildReadinessRecords(raceId: string, samples: [number, number][]) {
  return samples.map(([dayOffset, readiness]) => {
    const date = getDateInDays(dayOffset);
    return buildRecord('readinessPoint', `${raceId}:${date}`, { raceId, date, readiness });
  });
}
