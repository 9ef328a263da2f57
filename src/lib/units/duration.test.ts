import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { formatDuration, formatHoursAndMinutes, formatSignedDuration, parseDuration } from './duration';

it.each([
  [102_568, '28:29:28'],
  [2967, '49:27'],
  [3599.6, '1:00:00'],
  [3665, '1:01:05'],
  [0, '0:00'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  ['38:15:00', 137_700],
  ['50:30', 3030],
  [' 05:00 ', 300],
  ['95:00', 5700],
  ['3.45.00', 13_500],
])('parses "%s" as %d s', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

it.each(['', 'abc', '50', '5:75', '5:0', '1:60:00', '-5:00', '1:02:03:04', '49:27.30'])('rejects "%s"', (text) => {
  expect(parseDuration(text)).toBeNull();
});

it('parses every formatted duration back to its seconds', () => {
  const property = fc.property(fc.nat(200_000), (seconds) => {
    expect(parseDuration(formatDuration(seconds))).toBe(seconds);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [16_332, '4 h 33 min'],
  [14_341, '4 h'],
  [3264, '55 min'],
])('rounds %d s up to %s', (seconds, expected) => {
  expect(formatHoursAndMinutes(seconds)).toBe(expected);
});

it.each([
  [192, '+3:12'],
  [-45, '−0:45'],
  [-0.2, '+0:00'],
])('signs %d s as %s', (seconds, expected) => {
  expect(formatSignedDuration(seconds)).toBe(expected);
});
