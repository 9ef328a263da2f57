import {
  buildFitnessNumber,
  buildRunFitness,
  buildRunnerEntries,
  buildTimestamp,
  TODAY,
} from '../../../test/support/builders';
import { listNumberHistory } from './currentNumbers';
import { calculatePreviousAverageKm, summarizeFitness, summarizeRaceDayFitness } from './summarizeFitness';

const EARLIER = buildTimestamp('2027-01-04', '23:30');

function summarizeRuns(entries) {
  return summarizeFitness({ entries, sport: 'run', massKg: undefined }, TODAY);
}

function buildWeek(weekStart, value, overrides = {}) {
  return buildFitnessNumber({ kind: 'weeklyKm', weekStart, value, ...overrides });
}

describe('summarizeFitness', () => {
  it('summarizes a runner without a mass', () => {
    expect(summarizeRuns(buildRunnerEntries())).toMatchObject({ summary: buildRunFitness(), missingFields: [] });
  });

  it('takes the newest entry of a kind whatever the order', () => {
    const entries = [buildFitnessNumber({ value: 280 }), ...buildRunnerEntries(EARLIER)];

    expect(summarizeRuns(entries).summary.thresholdPaceSecPerKm).toBe(280);
  });

  it('takes the newest entry of a week', () => {
    const entries = [buildWeek('2027-01-04', 50), buildWeek('2027-01-04', 500, { enteredAt: EARLIER })];

    expect(summarizeRuns(entries).avgWeeklyKm).toBe(50);
  });

  it('averages the four most recent weeks with a value, counting 0', () => {
    const entries = [
      buildWeek('2027-01-04', 60),
      buildWeek('2026-10-05', 999),
      buildWeek('2026-12-21', 0),
      buildWeek('2026-12-07', 40),
      buildWeek('2026-11-02', 20),
    ];

    expect(summarizeRuns(entries).avgWeeklyKm).toBe(30);
  });

  it('counts local days since the newest entry of the sport', () => {
    const entries = [...buildRunnerEntries(EARLIER), buildFitnessNumber({ sport: 'ride', kind: 'longestKm' })];

    expect(summarizeRuns(entries).summary).toMatchObject({ daysSinceLastUpdate: 7, longestKm: 16 });
  });

  it('counts 0 days for an entry dated in the future', () => {
    expect(summarizeRuns(buildRunnerEntries(buildTimestamp('2027-01-13'))).daysSinceLastUpdate).toBe(0);
  });

  it.each([
    ['run', ['thresholdPace', 'weeklyKm', 'longestKm']],
    ['ride', ['mass', 'power60m', 'weeklyKm', 'longestKm']],
  ])('lists the fields that a %s prediction needs', (sport, missingFields) => {
    const profile = summarizeFitness({ entries: [], sport, massKg: undefined }, TODAY);

    expect(profile).toMatchObject({ summary: undefined, missingFields });
  });

  it('summarizes a rider who has only 20 min power', () => {
    const entries = [
      buildFitnessNumber({ sport: 'ride', kind: 'power20m', value: 210 }),
      buildFitnessNumber({ sport: 'ride', kind: 'longestKm', value: 80 }),
      buildWeek('2027-01-04', 160, { sport: 'ride' }),
    ];

    expect(summarizeFitness({ entries, sport: 'ride', massKg: 62 }, TODAY).summary).toEqual({
      sport: 'ride',
      massKg: 62,
      power20mW: 210,
      avgWeeklyKm: 160,
      longestKm: 80,
      daysSinceLastUpdate: 0,
    });
  });
});

describe('summarizeRaceDayFitness', () => {
  it('ignores entries from race day on', () => {
    const raceDayEntry = buildFitnessNumber({ value: 250, enteredAt: buildTimestamp('2027-01-05', '00:00') });
    const inputs = { entries: [...buildRunnerEntries(EARLIER), raceDayEntry], sport: 'run', massKg: undefined };

    expect(summarizeRaceDayFitness(inputs, '2027-01-05').summary).toEqual(buildRunFitness({ daysSinceLastUpdate: 1 }));
  });

  it('uses the current numbers when the earlier ones are incomplete', () => {
    const inputs = { entries: buildRunnerEntries(), sport: 'run', massKg: undefined };

    expect(summarizeRaceDayFitness(inputs, '2027-01-05').summary).toEqual(buildRunFitness());
  });
});

describe('listNumberHistory', () => {
  it('lists the entries of one number, newest first', () => {
    const entries = [...buildRunnerEntries(EARLIER), buildWeek('2027-01-04', 55)];
    const history = listNumberHistory(entries, { kind: 'weeklyKm', sport: 'run', weekStart: '2027-01-04' });

    expect(history.map((entry) => entry.value)).toEqual([55, 40]);
  });
});

describe('calculatePreviousAverageKm', () => {
  const weeks = ['2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28'].map((weekStart) => buildWeek(weekStart, 30));

  it('averages the four weeks before the newest', () => {
    expect(calculatePreviousAverageKm(summarizeRuns([...weeks, buildWeek('2027-01-04', 70)]))).toBe(30);
  });

  it('is undefined for the first four weeks', () => {
    expect(calculatePreviousAverageKm(summarizeRuns(weeks))).toBeUndefined();
  });
});
