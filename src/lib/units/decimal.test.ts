import { formatCount, formatDecimal, parseDecimal, roundToTotal } from './decimal';

it.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65.5 ', 65.5],
  ['65.', 65],
  [',5', 0.5],
  ['42,195', 42.195],
  ['0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['65abc', '1e3', '', ' ', '.', '-5', '1,200', '1,200.5', '6 5', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it.each([
  [1968.5, 0, '1,969'],
  [1234.56, 1, '1,234.6'],
  [10.04, 1, '10'],
])('formats %d with at most %d decimals as %s', (value, decimalCount, expected) => {
  expect(formatDecimal(value, decimalCount)).toBe(expected);
});

it('uses the singular for one only', () => {
  expect([0, 1, 5000].map((count) => formatCount(count, 'race'))).toEqual(['0 races', '1 race', '5,000 races']);
});

it('rounds up the parts with the largest remainders to reach the total', () => {
  expect(roundToTotal([1.4, 0, 2.45, 3.4], 7)).toEqual([1, 0, 3, 3]);
});
