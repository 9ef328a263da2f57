import { buildRace, buildRunFitness, TODAY } from '../../../test/support/builders';
import { listReadinessGains } from './readinessGains';

it("lists the largest gain first, in the athlete's units", () => {
  const fitness = buildRunFitness({ avgWeeklyKm: 48, longestKm: 12, daysSinceLastUpdate: 7 });

  expect(listReadinessGains(buildRace({ distanceKm: 40 }), fitness, TODAY, 'imperial')).toEqual([
    { factor: 'longest', title: 'Build your longest run to 18.6 mi', detail: 'Your longest is 7.5 mi', points: 18 },
    { factor: 'weekly', title: 'Build up to 37.3 mi a week', detail: 'You average 29.8 mi', points: 10 },
    { factor: 'freshness', title: 'Update or confirm your numbers', detail: 'Last updated 7 days ago', points: 5 },
  ]);
});

it('lists nothing at full readiness', () => {
  expect(listReadinessGains(buildRace(), buildRunFitness(), TODAY, 'metric')).toEqual([]);
});
