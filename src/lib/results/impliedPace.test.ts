import { buildRace, buildResult, buildRideFitness, buildRunFitness, TODAY } from '../../../test/support/builders';
import { predictRace } from '../prediction/predictRace';
import { getImpliedThresholdPace } from './impliedPace';

function getOffer({ result = {}, course = {}, fitness = buildRunFitness() }) {
  return getImpliedThresholdPace(buildResult({ finishSec: 2700, effort: 8, insideRange: false, ...result }), {
    raceDate: TODAY,
    inputsSnapshot: { course: buildRace(course), fitness },
  });
}

it('offers the pace that predicts the finish on a course with gain, trail and an endurance addition', () => {
  const course = { distanceKm: 42.195, gainM: 800, surface: { road: 0.5, gravel: 0, trail: 0.5 } };
  const thresholdPaceSecPerKm = getOffer({ result: { finishSec: 14_000 }, course });

  expect(predictRace(buildRace(course), buildRunFitness({ thresholdPaceSecPerKm }), TODAY).midSec).toBe(14_000);
});

it('offers a pace at exactly 20 m of gain per km', () => {
  expect(getOffer({ result: { finishSec: 3120 }, course: { gainM: 200 } })).toBeCloseTo(303.1, 1);
});

it.each([
  ['an effort below 8', { result: { effort: 7 } }],
  ['a finish inside the range', { result: { insideRange: true } }],
  ['an unfinished race', { result: { didFinish: false, finishSec: undefined } }],
  ['over 20 m of gain per km', { course: { gainM: 201 } }],
  ['a course over 43 km', { course: { distanceKm: 43.1 }, result: { finishSec: 12_000 } }],
  ['a pace outside the limits', { result: { finishSec: 600 } }],
  ['a finish shorter than the climbing time', { result: { finishSec: 60 }, course: { gainM: 200 } }],
  ['a ride', { fitness: buildRideFitness() }],
])('offers nothing for %s', (_, overrides) => {
  expect(getOffer(overrides)).toBeUndefined();
});
