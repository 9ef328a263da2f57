import { listReadinessSamples, summarizeReadiness } from './readinessSeries';

const TODAY = '2027-01-11';

function buildHistory(readinessByDate: Record<string, number>) {
  return Object.entries(readinessByDate).map(([date, readiness]) => ({ raceId: 'r_100', date, readiness }));
}

it('keeps the days of the last 12 weeks only', () => {
  const history = buildHistory({ '2026-10-18': 40, '2026-10-19': 41, [TODAY]: 60, '2027-01-12': 61 });

  expect(listReadinessSamples(history, TODAY).map(({ dayOffset }) => dayOffset)).toEqual([-84, 0]);
});

it.each([
  [{}, 'Readiness over 12 weeks, 0 days recorded'],
  [{ [TODAY]: 60 }, 'Readiness over 12 weeks, 1 day recorded. 60 today'],
  [{ '2027-01-01': 48, [TODAY]: 60 }, 'Readiness over 12 weeks, 2 days recorded. 60 today. Up 12 since 1 Jan'],
  [{ '2027-01-01': 60, '2027-01-08': 60 }, 'Readiness over 12 weeks, 2 days recorded. 60 on 8 Jan. Level since 1 Jan'],
])('summarizes %j', (readinessByDate, expected) => {
  expect(summarizeReadiness(listReadinessSamples(buildHistory(readinessByDate), TODAY), TODAY)).toBe(expected);
});
