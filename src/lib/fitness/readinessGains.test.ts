import { buildRace, buildRunFitness, TODAY } from '../../../test/support/builders';
import { calculateReadinessGains } from './readinessGains';

it('gives the points that each factor lacks', () => {
  const fitness = buildRunFitness({ avgWeeklyKm: 48, longestKm: 12, daysSinceLastUpdate: 7 });

  expect(calculateReadinessGains(buildRace({ distanceKm: 40 }), fitness, TODAY)).toEqual({
    weekly: 10,
    longest: 18,
    freshness: 5,
  });
});

it('gives no points at full readiness', () => {
  expect(calculateReadinessGains(buildRace(), buildRunFitness(), TODAY)).toEqual({
    weekly: 0,
    longest: 0,
    freshness: 0,
  });
});
