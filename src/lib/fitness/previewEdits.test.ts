import { buildFitnessNumber } from '../../../test/support/builders';
import { previewEdits } from './previewEdits';

const TODAY = '2027-01-11';
const enteredAt = '2026-12-20T12:00:00.000Z';
const INPUTS = {
  sport: 'run',
  massKg: 75,
  entries: [
    buildFitnessNumber({ kind: 'weeklyKm', value: 40, weekStart: '2026-12-07', enteredAt }),
    buildFitnessNumber({ kind: 'weeklyKm', value: 60, weekStart: '2026-11-30', enteredAt }),
  ],
};

it.each([
  ['replaces', 20, 40],
  ['removes', undefined, 60],
])('%s the edited week only', (_, value, expected) => {
  const edit = { kind: 'weeklyKm', sport: 'run', weekStart: '2026-12-07', value };

  expect(previewEdits(INPUTS, [edit], TODAY).avgWeeklyKm).toBe(expected);
});

it('counts an edited number as updated today', () => {
  expect(previewEdits(INPUTS, [{ kind: 'longestKm', sport: 'run', value: 16 }], TODAY).daysSinceLastUpdate).toBe(0);
});

it('changes mass without renewing the numbers', () => {
  const profile = previewEdits(INPUTS, [{ kind: 'mass', sport: 'run', value: 70 }], TODAY);

  expect(profile).toMatchObject({ massKg: 70, lastEnteredAt: '2026-12-20T12:00:00.000Z' });
});
