import { toRaceRow } from '../../src/races/raceRows.js';
import { races } from '../../src/races/tables.js';

let raceCount = 0;

export function buildRace(overrides = {}) {
  raceCount += 1;
  return {
    id: `race-${raceCount}`,
    name: 'Spring Half',
    date: '2027-04-11',
    lat: 51.5,
    lon: -0.12,
    distanceKm: 21.1,
    gainM: 120,
    surface: { road: 1, gravel: 0, trail: 0 },
    sport: 'run',
    registrationUrlOpen: true,
    isEstimated: false,
    isCancelled: false,
    ...overrides,
  };
}

/** Inserts one race for each element of `overridesList`. */
export async function insertRaces(database, overridesList) {
  await database.insert(races).values(overridesList.map((overrides) => toRaceRow(buildRace(overrides))));
}
