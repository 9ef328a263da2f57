import { buildRace, buildRunFitness, TODAY } from '../../../test/support/builders';
import { describeEffect } from './describeEffect';
import { predictRace } from './predictRace';

it('names the narrower range that confirming old numbers gives', () => {
  const before = predictRace(buildRace(), buildRunFitness({ daysSinceLastUpdate: 21 }), TODAY);
  const after = predictRace(buildRace(), buildRunFitness(), TODAY);

  expect(describeEffect(before, after)).toBe('Narrower range, readiness up 15');
});
