import { screen } from '@testing-library/react-native';

import { enterText, openAppWith, press } from '../support/renderApp';
import { buildRunNumbers } from '../support/seedAccount';

it('opens Search from the empty state', async () => {
  await openAppWith();

  await press('No races yet — find one');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

it('makes the next race the goal', async () => {
  await openAppWith({ trackedRaces: [{ name: 'Spring Half' }, { name: 'Canal Flat 10K' }] });

  await press('Make it my goal');

  expect(await screen.findByRole('button', { name: /^Goal race: Canal Flat 10K/ })).toBeOnTheScreen();
});

it('recalculates the goal’s readiness when a training number is edited', async () => {
  await openAppWith({
    numbers: buildRunNumbers({ longestKm: 8 }),
    trackedRaces: [{ name: 'Spring Half', isGoal: true }],
  });

  await press(/^Longest run, 8 of 15\.9 km/);
  await enterText(/^Longest run$/, '12');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Goal race: .*readiness 93 of 100$/ })).toBeOnTheScreen();
});
