import { buildFitnessNumber } from '../../../test/support/builders';
import { summarizeFitness } from '../fitness/summarizeFitness';
import { getInitialTexts, hasUnsavedText, readNumberForm } from './numberForm';
import { buildSheetForm, selectEditsToSave } from './numberSheetForm';

const TODAY = '2027-01-11';
const ENTRIES = [
  buildFitnessNumber({ kind: 'thresholdPace', value: 299.6 }),
  buildFitnessNumber({ kind: 'longestKm', value: 16 }),
  buildFitnessNumber({ kind: 'weeklyKm', value: 40, weekStart: '2026-12-28' }),
];

function buildForm(kind, unitSystem = 'metric', sport = 'run') {
  const profile = summarizeFitness({ entries: ENTRIES, sport, massKg: 75 }, TODAY);
  return buildSheetForm({ kind, sport }, profile, unitSystem, TODAY);
}

function readForm(form, texts = {}) {
  return readNumberForm(form, { ...getInitialTexts(form.inputs), ...texts });
}

describe('readNumberForm', () => {
  it.each([
    ['thresholdPace', 'metric', 299.6],
    ['thresholdPace', 'imperial', 299.6],
    ['longestKm', 'imperial', 16],
    ['mass', 'imperial', 75],
  ])('keeps the stored %s when its rounded %s text is unchanged', (kind, unitSystem, expected) => {
    expect(readForm(buildForm(kind, unitSystem)).edits).toMatchObject([{ value: expected, isChanged: false }]);
  });

  it('derives an unrounded pace from a standard race', () => {
    const { edits } = readForm(buildForm('thresholdPace'), { paceSource: 'race', raceTime: '50:00' });

    expect(edits[0].value).toBeCloseTo(303.11, 2);
  });

  it('reads another race distance in the athlete’s units', () => {
    const texts = { paceSource: 'race', raceChoice: 'Other', raceDistance: '10', raceTime: '1:00:00' };

    expect(readForm(buildForm('thresholdPace', 'imperial'), texts).edits[0].value).toBeCloseTo(223.69, 2);
  });

  it('reports an impossible race at its time', () => {
    const { errorByName } = readForm(buildForm('thresholdPace'), { paceSource: 'race', raceTime: '5:00' });

    expect(errorByName).toEqual({ raceTime: 'That works out at 0:35 /km. Check the distance and the time' });
  });

  it('asks for the seconds of a race time typed as hours and minutes', () => {
    const texts = { paceSource: 'race', raceChoice: 'Half', raceTime: '1:52' };

    expect(readForm(buildForm('thresholdPace'), texts).errorByName).toEqual({
      raceTime: 'That reads as minutes and seconds. For hours, type 1:52:00',
    });
  });

  it('reports an invalid week at that week', () => {
    expect(readForm(buildForm('weeklyKm'), { 'week-2026-12-21': '2001' }).errorByName).toEqual({
      'week-2026-12-21': 'Weekly distance must be between 0 and 2,000 km',
    });
  });

  it('reports a form without any value at its first field', () => {
    expect(readForm(buildForm('power60m', 'metric', 'ride')).errorByName).toEqual({
      power60m: 'Enter your 60 min or 20 min power',
    });
  });
});

describe('selectEditsToSave', () => {
  it('leaves out unchanged and empty weeks', () => {
    const { edits } = readForm(buildForm('weeklyKm'), { 'week-2027-01-04': '0' });

    expect(selectEditsToSave(edits)).toMatchObject([{ weekStart: '2027-01-04', value: 0 }]);
  });

  it('removes a week that was cleared', () => {
    const { edits } = readForm(buildForm('weeklyKm'), { 'week-2027-01-04': '40', 'week-2026-12-28': '' });

    expect(selectEditsToSave(edits)[1]).toMatchObject({ weekStart: '2026-12-28', value: undefined });
  });

  it('confirms an unchanged pace', () => {
    expect(selectEditsToSave(readForm(buildForm('thresholdPace')).edits)).toMatchObject([{ value: 299.6 }]);
  });
});

describe('hasUnsavedText', () => {
  it.each([
    [{ paceSource: 'race', raceChoice: '5K' }, false],
    [{ raceTime: '2' }, true],
    [{ thresholdPace: '5:01' }, true],
  ])('for %j is %s', (texts, expected) => {
    const { inputs } = buildForm('thresholdPace');

    expect(hasUnsavedText(inputs, { ...getInitialTexts(inputs), ...texts })).toBe(expected);
  });
});
