import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { formatMinutesAndSeconds } from './duration';
import { formatPace, formatPaceOrSpeedRange, formatPaceWithUnit, parsePace } from './pace';

it('rounds 299.6 s/km to 5:00', () => {
  expect(formatPace(299.6, 'metric')).toBe('5:00');
});

it('formats a pace per mile', () => {
  expect(formatPaceWithUnit(300, 'imperial')).toBe('8:03 /mi');
});

it.each([
  ['5:00', 300],
  ['05:00', 300],
  [' 5:00 ', 300],
  ['5.00', 300],
  ['12:30', 750],
])('parses "%s" as %d s/km', (text, expected) => {
  expect(parsePace(text, 'metric')).toBe(expected);
});

it.each(['5:75', 'abc', '', '5.5'])('rejects "%s"', (text) => {
  expect(parsePace(text, 'metric')).toBeNull();
});

it('shows every pace per mile as it was typed', () => {
  const property = fc.property(fc.integer({ min: 242, max: 1448 }).map(formatMinutesAndSeconds), (text) => {
    expect(formatPace(parsePace(text, 'imperial'), 'imperial')).toBe(text);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['7:59']] });
});

it.each([
  ['run', 10, '5:00 – 6:00 /km'],
  ['ride', 30.5, '30.5 – 36.6 km/h'],
])('shows the range of a %s with the smaller number first', (sport, distanceKm, expected) => {
  const range = { lowSec: 3000, midSec: 3300, highSec: 3600 };

  expect(formatPaceOrSpeedRange({ sport, distanceKm }, range, 'metric')).toBe(expected);
});
