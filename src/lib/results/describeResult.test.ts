import { describeRangePosition, isImplausiblyFast, suggestHours } from './describeResult';

it.each([
  [2880, 'Inside your range'],
  [2790, '1:30 faster than your range'],
  [3121, '0:01 slower than your range'],
])('describes a finish of %i s against 48:00–52:00', (finishSec, expected) => {
  expect(describeRangePosition(finishSec, { lowSec: 2880, midSec: 3000, highSec: 3120 })).toBe(expected);
});

it('doubts a marathon in 3 min 45 s', () => {
  expect(isImplausiblyFast({ sport: 'run', distanceKm: 42.195 }, 225)).toBe(true);
});

it('accepts a 40 km ride in 50 min', () => {
  expect(isImplausiblyFast({ sport: 'ride', distanceKm: 40 }, 3000)).toBe(false);
});

it('suggests hours for a marathon typed as 3:45', () => {
  expect(suggestHours({ sport: 'run', distanceKm: 42.195 }, 225)).toBe(
    'That reads as minutes and seconds. For hours, type 3:45:00',
  );
});

it('does not suggest a time above the limit of the field', () => {
  expect(suggestHours({ sport: 'run', distanceKm: 42.195 }, 3030)).toBeUndefined();
});
