import { buildRunnerEntries } from '../../../test/support/builders';
import { summarizeFitness } from './summarizeFitness';
import {
  areWeeksStale,
  isLastWeekMissing,
  listRecentWeeks,
  listStillCorrectValues,
  shouldOfferStillCorrect,
} from './trainingPrompts';

// The entries were made on 11 January, and their newest week ended on 10 January.
function buildProfile(today) {
  return summarizeFitness({ entries: buildRunnerEntries(), sport: 'run', massKg: undefined }, today);
}

it.each([
  ['2027-01-17', false],
  ['2027-01-18', true],
])('reports on %s that last week is missing: %s', (today, expected) => {
  expect(isLastWeekMissing(buildProfile(today), today)).toBe(expected);
});

it.each([
  ['2027-01-24', false],
  ['2027-01-25', true],
])('reports on %s that the weeks are stale: %s', (today, expected) => {
  expect(areWeeksStale(buildProfile(today), today)).toBe(expected);
});

it.each([
  ['2027-01-17', false],
  ['2027-01-18', true],
])('offers "Still correct" on %s: %s', (today, expected) => {
  expect(shouldOfferStillCorrect(buildProfile(today))).toBe(expected);
});

it('confirms pace and the longest session but no week', () => {
  expect(listStillCorrectValues(buildProfile('2027-02-01'))).toEqual([
    { kind: 'thresholdPace', sport: 'run', value: 300 },
    { kind: 'longestKm', sport: 'run', value: 16 },
  ]);
});

it('leaves a recent week without an entry empty', () => {
  expect(listRecentWeeks(buildProfile('2027-01-18'), '2027-01-18', 2)).toEqual([
    { weekStart: '2027-01-04', distanceKm: 40 },
    { weekStart: '2027-01-11', distanceKm: undefined },
  ]);
});
