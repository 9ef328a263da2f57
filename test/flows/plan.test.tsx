import { screen } from '@testing-library/react-native';

import { enterText, openAppWith, press } from '../support/renderApp';
import { getDateInDays } from '../support/seedAccount';

const MARATHON = { name: 'Autumn Peak Marathon', dateOverride: getDateInDays(60) };
const PEAK_SEED = { tier: 'season', trackedRaces: [{ ...MARATHON, role: 'peak' }] };

it('builds the plan around the chosen peak and focus races', async () => {
  const focusRace = { name: 'Canal Flat 10K', dateOverride: getDateInDays(20) };
  await openAppWith({ tier: 'season', trackedRaces: [MARATHON, focusRace] });
  await press(/^Season plan,/);

  await press(/^Autumn Peak Marathon/, 'radio');
  await press('Choose a focus race');
  await press(/^Canal Flat 10K/, 'radio');

  expect(await screen.findByLabelText(/^Timeline: Build 20 days, Focus race, Recovery 3 days/)).toBeOnTheScreen();
});

it('marks today’s block in the calendar', async () => {
  await openAppWith(PEAK_SEED);
  await press(/^Season plan,/);

  await press('Calendar', 'radio');

  expect(await screen.findByLabelText(/^today .*, Build$/i)).toBeOnTheScreen();
});

it('splits a saved target into thirds', async () => {
  await openAppWith(PEAK_SEED);
  await press(/^Season plan,/);
  await press(/^Peak race target/);

  await press('Set your own target');
  await enterText('Target time', '40000');
  await press('Save target');

  expect(await screen.findAllByText('1:20:00 at 5:41 /km')).toHaveLength(3);
});

it('leads from the locked plan to the Paywall', async () => {
  await openAppWith({ trackedRaces: [MARATHON] });
  await press(/^Season plan,/);

  await press('Unlock with Season');

  expect(await screen.findByRole('heading', { name: 'Peak on the right day' })).toBeOnTheScreen();
});
