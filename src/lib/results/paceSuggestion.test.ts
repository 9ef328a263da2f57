import { buildRace, buildResult, buildRunFitness, buildTimestamp } from '../../../test/support/builders';
import { freezePrediction } from '../tracking/frozenPrediction';
import { suggestPace } from './paceSuggestion';

const result = buildResult({ finishSec: 2770, effort: 9, insideRange: false });
const inputs = {
  result,
  previousResult: undefined,
  frozenPrediction: freezePrediction(buildRace(), buildRunFitness(), buildTimestamp()),
  currentSecPerKm: 300,
};

it('suggests the pace that a hard run outside the range implies', () => {
  expect(suggestPace(inputs)?.secPerKm).toBeCloseTo(281.1, 1);
});

it('suggests nothing when the athlete already has that pace', () => {
  expect(suggestPace({ ...inputs, currentSecPerKm: 281 })).toBeUndefined();
});

it('suggests nothing when only the note was edited', () => {
  expect(suggestPace({ ...inputs, previousResult: { ...result, note: 'Windy' } })).toBeUndefined();
});
