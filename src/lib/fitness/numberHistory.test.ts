import { buildFitnessNumber } from '../../../test/support/builders';
import { addCalendarDays } from '../dates/calendarDate';
import { buildHistorySeries, findPreviousValue, listHistoryRows, parseHistorySubject } from './numberHistory';

function buildWeek(weekStart, value) {
  return buildFitnessNumber({ kind: 'weeklyKm', weekStart, value });
}

const CORRECTED_WEEKS = [buildWeek('2026-12-28', 44), buildWeek('2027-01-04', 50), buildWeek('2026-12-28', 400)];

it('skips confirmations when it finds the previous value', () => {
  expect(findPreviousValue([250, 250, 242].map((value) => buildFitnessNumber({ value })))).toBe(242);
});

it('lists weeks by date with a correction above the entry that it replaced', () => {
  const rows = listHistoryRows(CORRECTED_WEEKS).map(({ entry, isReplaced }) => [entry.value, isReplaced]);

  expect(rows).toEqual([
    [50, false],
    [44, false],
    [400, true],
  ]);
});

it('leaves replaced entries out of the chart', () => {
  expect(buildHistorySeries(listHistoryRows(CORRECTED_WEEKS)).points).toEqual([
    { date: '2026-12-28', value: 44 },
    { date: '2027-01-04', value: 50 },
  ]);
});

it('starts the chart at the given date', () => {
  expect(buildHistorySeries(listHistoryRows(CORRECTED_WEEKS), '2027-01-01').points).toEqual([
    { date: '2027-01-04', value: 50 },
  ]);
});

it('averages ten years of weeks by month', () => {
  const weeks = Array.from({ length: 520 }, (_, index) => buildWeek(addCalendarDays('2017-01-02', index * 7), index));

  const { points } = buildHistorySeries(listHistoryRows(weeks));

  expect([points.length, points[0]]).toEqual([120, { date: '2017-01-30', value: 2 }]);
});

it.each([
  ['thresholdPace', 'ride', { kind: 'thresholdPace', sport: 'run' }],
  ['power5s', undefined, { kind: 'power5s', sport: 'ride' }],
  ['weeklyKm', 'ride', { kind: 'weeklyKm', sport: 'ride' }],
  ['longestKm', 'swim', { kind: 'longestKm', sport: 'run' }],
  ['mass', 'run', undefined],
])('reads the link parameters %s and %s', (kind, sport, expected) => {
  expect(parseHistorySubject(kind, sport, 'run')).toEqual(expected);
});
