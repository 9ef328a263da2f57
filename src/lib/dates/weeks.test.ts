import { getWeekStart, listCompletedWeekStarts } from './weeks';

it('puts Sunday 10 January in the week of 4 January', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it('lists the last four completed weeks on a Monday', () => {
  expect(listCompletedWeekStarts('2027-01-11')).toEqual(['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04']);
});

it('excludes the current week on its Sunday', () => {
  expect(listCompletedWeekStarts('2027-01-10', 1)).toEqual(['2026-12-28']);
});
