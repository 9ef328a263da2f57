import { buildTimestamp } from '../../../test/support/builders';
import { addCalendarDays, addCalendarMonths, countDaysBetween, toCalendarDate } from './calendarDate';

it.each(['00:00', '20:00', '23:59'])('keeps %s local time on its local date', (time) => {
  expect(toCalendarDate(buildTimestamp('2027-02-24', time))).toBe('2027-02-24');
});

it.each([
  ['2027-03-07', '2027-03-21'],
  ['2027-03-28', '2027-04-11'],
  ['2027-10-31', '2027-11-14'],
])('counts 14 days from %s to %s across a clock change', (startDate, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(14);
});

it('adds days across a clock change', () => {
  expect(addCalendarDays('2027-11-06', 2)).toBe('2027-11-08');
});

it('clamps a leap day when adding 12 months', () => {
  expect(addCalendarMonths('2028-02-29', 12)).toBe('2029-02-28');
});
