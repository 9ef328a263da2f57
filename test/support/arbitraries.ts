import fc from 'fast-check';

import { addCalendarDays } from '../../src/lib/dates/calendarDate';
import { buildRace, buildRideFitness, buildRunFitness, TODAY } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

function createTenthsArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const surfaceArbitrary = fc.tuple(fc.nat(100), fc.nat(100)).map(([first, second]) => ({
  road: Math.min(first, second) / 100,
  gravel: Math.abs(first - second) / 100,
  trail: 1 - Math.max(first, second) / 100,
}));

export const raceArbitrary = fc
  .record({
    date: fc.integer({ min: -10, max: 120 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
    distanceKm: createTenthsArbitrary(1, 350),
    gainM: fc.nat(12_000),
    surface: surfaceArbitrary,
    cutoffMin: fc.option(fc.integer({ min: 20, max: 3000 }), { nil: undefined }),
  })
  .map(buildRace);

const trainingShape = {
  avgWeeklyKm: createTenthsArbitrary(0, 600),
  longestKm: createTenthsArbitrary(0, 300),
  daysSinceLastUpdate: fc.nat(60),
};

const fitnessArbitrary = fc.oneof(
  fc.record({ thresholdPaceSecPerKm: createTenthsArbitrary(150, 900), ...trainingShape }).map(buildRunFitness),
  fc
    .record({ massKg: createTenthsArbitrary(30, 200), power60mW: fc.integer({ min: 30, max: 2000 }), ...trainingShape })
    .map(buildRideFitness),
);

/** A race with complete fitness of the same sport. */
export const raceWithFitnessArbitrary = fc
  .tuple(raceArbitrary, fitnessArbitrary)
  .map(([race, fitness]) => ({ race: { ...race, sport: fitness.sport }, fitness }));
