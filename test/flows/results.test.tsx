import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildUnloggedRaceRecords } from '../support/raceRecords';
import { enterText, openAppWith, press, pressAndroidBack } from '../support/renderApp';
import type { AccountSeed } from '../support/seedAccount';

async function fillResult(finishTime: string, effort: number, seed: AccountSeed = {}) {
  await openAppWith({ records: buildUnloggedRaceRecords(), ...seed });
  await press('Races', 'tab');
  await press('Log result for Mersey Meadows 10K');
  await enterText('Finish time', finishTime);
  await press(new RegExp(`^Effort ${effort},`), 'radio');
}

it('shows a logged result in the track record', async () => {
  await fillResult('5130', 7, { tier: 'season' });
  await press('Save result');

  await press(/^Track record, 100% \(1\/1\)/);

  expect(await screen.findByText('You finished 3% slower than predicted')).toBeOnTheScreen();
});

it('predicts the goal race from the implied pace once it is accepted', async () => {
  await fillResult('4610', 9, { trackedRaces: [{ name: 'Spring Half', isGoal: true }] });
  await press('Save result');

  await press('Update pace');
  await press('Upcoming', 'radio');

  expect(await screen.findByRole('button', { name: /^Spring Half,.*1:39:59 – 1:46:10/ })).toBeOnTheScreen();
});

it('drops the race when its result is deleted', async () => {
  await fillResult('5030', 7);
  await press('Save result');

  await press('Edit result for Mersey Meadows 10K');
  await press('Delete result');
  await press('Delete');
  await press('See upcoming races');

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
});

it('asks before it discards a typed result', async () => {
  await fillResult('5030', 7);

  await (Platform.OS === 'android' ? pressAndroidBack() : press('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
