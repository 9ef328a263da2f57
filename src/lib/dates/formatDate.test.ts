import { buildTimestamp, TODAY } from '../../../test/support/builders';
import {
  formatCountdown,
  formatDateRange,
  formatLastUpdated,
  formatLongDate,
  formatRaceDate,
  formatShortRaceDate,
  formatWeekRange,
} from './formatDate';

it('shows 2027-10-01 as 1 October in any time zone', () => {
  expect(formatLongDate('2027-10-01')).toBe('Friday 1 October');
});

it.each([
  ['2027-04-18', false, 'Sun 18 Apr', '18 Apr'],
  ['2027-03-07', true, 'Sun 7 Mar (expected)', '~7 Mar'],
  ['2028-04-16', false, 'Sun 16 Apr 2028', '16 Apr 2028'],
])('shows a race on %s with isEstimated %s as "%s" and "%s"', (date, isEstimated, text, shortText) => {
  const race = { date, isEstimated };

  expect([formatRaceDate(race, TODAY), formatShortRaceDate(race, TODAY)]).toEqual([text, shortText]);
});

it.each([
  ['2027-04-04', '2027-04-17', '4 – 17 Apr'],
  ['2027-03-11', '2027-04-03', '11 Mar – 3 Apr'],
  [TODAY, '2027-03-06', 'Today – 6 Mar'],
  [TODAY, TODAY, 'Today'],
  ['2027-04-04', '2027-04-04', '4 Apr'],
  ['2027-12-20', '2028-01-02', '20 Dec – 2 Jan 2028'],
])('shows %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, TODAY)).toBe(expected);
});

it.each([
  ['2027-01-04', '4 – 10 Jan'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('shows the week of %s as "%s"', (weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});

it.each([
  ['2027-01-12', 'Updated today'],
  ['2027-01-10', 'Updated yesterday'],
  ['2027-01-09', 'Updated 2 days ago'],
])('shows an update late on %s as "%s"', (date, expected) => {
  expect(formatLastUpdated(buildTimestamp(date, '23:30'), TODAY)).toBe(expected);
});

it.each([
  ['2027-04-18', '97 days to go'],
  ['2027-01-12', '1 day to go'],
  [TODAY, 'Race day'],
  ['2027-01-08', '3 days ago'],
])('counts down to %s as "%s"', (raceDate, expected) => {
  expect(formatCountdown(raceDate, TODAY)).toBe(expected);
});
