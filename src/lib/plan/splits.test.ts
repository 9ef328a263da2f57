import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { buildSplits } from './splits';

it('splits a target into even thirds', () => {
  expect(buildSplits(42, 14_400, 'even')).toEqual([
    { distanceKm: 14, durationSec: 4800, unroundedSec: 4800, endKm: 14, elapsedSec: 4800 },
    { distanceKm: 14, durationSec: 4800, unroundedSec: 4800, endKm: 28, elapsedSec: 9600 },
    { distanceKm: 14, durationSec: 4800, unroundedSec: 4800, endKm: 42, elapsedSec: 14_400 },
  ]);
});

it('gives even thirds one pace when their whole seconds differ', () => {
  const splits = buildSplits(42, 14_401, 'even');

  expect(splits.map((split) => split.unroundedSec.toFixed(2))).toEqual(['4800.33', '4800.33', '4800.33']);
});

it('starts a negative split 1.5% slower and ends it 1.5% faster', () => {
  expect(buildSplits(42, 14_400, 'negative').map((split) => split.durationSec)).toEqual([4872, 4800, 4728]);
});

it('sums exactly to the target', () => {
  const targetArbitrary = fc.integer({ min: 1, max: 172_799 });
  const property = fc.property(targetArbitrary, fc.constantFrom('even', 'negative'), (targetSec, strategy) => {
    const [first, second, third] = buildSplits(10, targetSec, strategy);

    expect(first.durationSec + second.durationSec + third.durationSec).toBe(targetSec);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
