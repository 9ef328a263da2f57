import { act, screen } from '@testing-library/react-native';

import { TrackedRaceRow } from '../../src/components/tracking/TrackedRaceRow';
import { addFitnessNumbers } from '../../src/store/fitnessStore';
import { openAppWith, press } from '../support/renderApp';
import { buildRideNumbers, buildRunNumbers } from '../support/seedAccount';

jest.mock('../../src/components/tracking/TrackedRaceRow', () => ({
  TrackedRaceRow: jest.fn(jest.requireActual('../../src/components/tracking/TrackedRaceRow').TrackedRaceRow),
}));

it('renders only the rows of runs again when a run number is edited', async () => {
  await openAppWith({
    tier: 'season',
    numbers: [...buildRunNumbers(), ...buildRideNumbers()],
    trackedRaces: [{ name: 'Spring Half' }, { name: 'Dark Peak Gravel 90' }, { name: 'Surrey Lanes Sportive' }],
  });
  await press('Races', 'tab');
  await screen.findByRole('button', { name: /^Surrey Lanes Sportive,/ });
  jest.mocked(TrackedRaceRow).mockClear();

  await act(async () => addFitnessNumbers([{ kind: 'thresholdPace', sport: 'run', value: 280 }]));

  // One row on Home and one on the Races tab.
  const renderedRaceNames = jest.mocked(TrackedRaceRow).mock.calls.map(([{ view }]) => view.race.name);
  expect(renderedRaceNames).toEqual(['Spring Half', 'Spring Half']);
});
