import { getLastCompletedWeekStart, listCompletedWeekStarts } from './weeks';

it('counts a Sunday as part of the current week', () => {
  expect(getLastCompletedWeekStart('2027-01-10')).toBe('2026-12-28');
});

it('lists the last four completed weeks on a Monday', () => {
  expect(listCompletedWeekStarts('2027-01-11')).toEqual(['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04']);
});

it('excludes the current week on its Sunday', () => {
  expect(listCompletedWeekStarts('2027-01-10', 1)).toEqual(['2026-12-28']);
});
