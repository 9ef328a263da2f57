import fc from 'fast-check';

import { addCalendarDays } from '../dates/calendarDate';
import { describeToday } from './describeSchedule';
import { buildChosenSchedule, buildPreviewSchedule } from './seasonSchedule';

const TODAY = '2027-09-01';

function buildView(name, date, { role = 'none', isGoal = false, distanceKm = 10, isCancelled = false } = {}) {
  const race = { id: name, name, date, sport: 'run', distanceKm, isEstimated: false, isCancelled };
  return { race, trackedRace: { role, isGoal }, isActive: true };
}

const PEAK = buildView('Marathon', '2027-10-01', { role: 'peak', distanceKm: 42.195 });

function listEntries(views, today = TODAY) {
  return buildChosenSchedule(views, today).entries.map(({ kind, start, end }) => `${kind} ${start} ${end}`);
}

describe('buildChosenSchedule', () => {
  it('puts race days between the blocks', () => {
    expect(listEntries([PEAK, buildView('10K', '2027-09-05', { role: 'focus' })])).toEqual([
      'build 2027-09-01 2027-09-04',
      'focus 2027-09-05 2027-09-05',
      'recovery 2027-09-06 2027-09-08',
      'build 2027-09-09 2027-09-16',
      'taper 2027-09-17 2027-09-30',
      'peak 2027-10-01 2027-10-01',
      'recovery 2027-10-02 2027-10-06',
    ]);
  });

  it('leaves the days before a later focus race unplanned', () => {
    expect(listEntries([PEAK, buildView('10K', '2027-10-20', { role: 'focus' })], '2027-10-10')).toEqual([
      'unplanned 2027-10-10 2027-10-19',
      'focus 2027-10-20 2027-10-20',
      'recovery 2027-10-21 2027-10-23',
    ]);
  });

  it('keeps the recovery of a completed peak race', () => {
    expect(listEntries([{ ...PEAK, isActive: false }], '2027-10-03')).toEqual(['recovery 2027-10-03 2027-10-06']);
  });

  it('ends after the last recovery', () => {
    expect(buildChosenSchedule([PEAK], '2027-10-07')).toBeUndefined();
  });

  it('ignores a cancelled peak race', () => {
    const cancelledPeak = buildView('10K', '2027-10-01', { role: 'peak', isCancelled: true });

    expect(buildChosenSchedule([cancelledPeak], TODAY)).toBeUndefined();
  });

  it('starts each entry on the day after the previous one', () => {
    const dayOffset = fc.integer({ min: -10, max: 60 });
    const property = fc.property(dayOffset, dayOffset, (peakOffset, focusOffset) => {
      fc.pre(peakOffset !== focusOffset);
      const views = [
        buildView('Peak', addCalendarDays(TODAY, peakOffset), { role: 'peak', distanceKm: 80 }),
        buildView('Focus', addCalendarDays(TODAY, focusOffset), { role: 'focus' }),
      ];
      const entries = buildChosenSchedule(views, TODAY)?.entries ?? [];
      const expectedStarts = [TODAY, ...entries.map(({ end }) => addCalendarDays(end, 1))].slice(0, -1);

      expect(entries.map(({ start }) => start)).toEqual(expectedStarts);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('buildPreviewSchedule', () => {
  it('peaks at the goal race', () => {
    const views = [buildView('Goal', '2027-10-01', { isGoal: true }), buildView('Later', '2027-11-01')];

    expect(buildPreviewSchedule(views, TODAY).peakRace.name).toBe('Goal');
  });

  it('peaks at the last race without a goal', () => {
    const views = [buildView('Sooner', '2027-10-01'), buildView('Later', '2027-11-01')];

    expect(buildPreviewSchedule(views, TODAY).peakRace.name).toBe('Later');
  });
});

describe('describeToday', () => {
  it.each([
    ['2027-09-01', 'Build · 16 days left', 'Next: taper from 17 Sep'],
    ['2027-09-30', 'Taper · last day', 'Next: Marathon on 1 Oct'],
    ['2027-10-01', 'Race day · Marathon', 'Next: recovery from 2 Oct'],
    ['2027-10-02', 'Recovery · 5 days left', 'Then choose your next peak race'],
  ])('describes %s as "%s"', (today, title, caption) => {
    expect(describeToday(buildChosenSchedule([PEAK], today), today)).toEqual({ title, caption });
  });
});
