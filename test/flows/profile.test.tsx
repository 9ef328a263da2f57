import { screen } from '@testing-library/react-native';

import { enterText, openAppWith, press } from '../support/renderApp';

beforeEach(async () => {
  await openAppWith({ trackedRaces: [{ name: 'Canal Flat 10K', isGoal: true }] });
  await press('Profile', 'tab');
  await press(/^Edit Threshold pace/);
  await enterText('Threshold pace', '450');
});

it('previews a new pace on the goal race, saves it and undoes it', async () => {
  expect(screen.getByRole('img', { name: 'After saving: 46:17 – 49:08, readiness 100' })).toBeOnTheScreen();

  await press('Save');
  await screen.findByRole('button', { name: 'Edit Threshold pace, 4:50 /km' });
  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Edit Threshold pace, 5:00 /km' })).toBeOnTheScreen();
});

it('restores the previous value when an entry is deleted, and the entry on Undo', async () => {
  await press('Save');
  await press(/^Threshold pace history/);
  await press(/, 4:50 \/km, Typed$/);
  await press(/^Delete entry/);
  await screen.findByRole('button', { name: /, 5:00 \/km, Typed$/ });

  await press('Undo');

  expect(await screen.findByRole('button', { name: /, 4:50 \/km, Typed$/ })).toBeOnTheScreen();
});
