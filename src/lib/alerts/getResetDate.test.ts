import { getResetDate } from './getResetDate';

it.each([
  ['2027-01-01', '2027-02-01'],
  ['2027-12-31', '2028-01-01'],
])('resets the allowance of %s on %s', (today, expectedDate) => {
  expect(getResetDate(today)).toBe(expectedDate);
});
