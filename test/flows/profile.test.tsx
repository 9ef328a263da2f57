import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { enterText, openAppWith, press } from '../support/renderApp';
import { buildRunNumbers } from '../support/seedAccount';

it('previews a new pace on the goal race, saves it and undoes it', async () => {
  await openAppWith({ trackedRaces: [{ name: 'Canal Flat 10K', isGoal: true }] });
  await press('Profile', 'tab');
  await press(/^Edit Threshold pace/);
  await enterText('Threshold pace', '450');
  expect(screen.getByRole('img', { name: 'After saving: 46:17 – 49:08, readiness 100' })).toBeOnTheScreen();

  await press('Save');
  await screen.findByRole('button', { name: 'Edit Threshold pace, 4:50 /km' });
  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Edit Threshold pace, 5:00 /km' })).toBeOnTheScreen();
});

it('restores the previous value when an entry is deleted, and the entry on Undo', async () => {
  const enteredAt = subDays(new Date(), 30).toISOString();
  const earlierPace = { kind: 'thresholdPace', sport: 'run', value: 310, enteredAt, source: 'chat' };
  await openAppWith({ numbers: [...buildRunNumbers(), earlierPace] });
  await press('Profile', 'tab');
  await press(/^Threshold pace history/);

  await press(/, 5:00 \/km, Typed$/);
  await press(/^Delete entry/);
  expect(await screen.findByRole('img', { name: /^History: 5:10 \/km on/ })).toBeOnTheScreen();

  await press('Undo');
  expect(await screen.findByRole('img', { name: /^History: from 5:10 \/km .* to 5:00 \/km/ })).toBeOnTheScreen();
});
