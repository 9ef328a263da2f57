import { screen } from '@testing-library/react-native';

import { enterText, openAppWith, openRace, press } from '../support/renderApp';

beforeEach(async () => {
  await openAppWith();
  await openRace('Spring Half');
  await press('More actions');
  await press(/^Dispute the race details/);
});

it('lists a sent dispute as open', async () => {
  await enterText('What looks wrong?', 'The course is hillier than this.');
  await press('Send dispute');
  await press('View');

  expect(await screen.findByText('We’re looking into it. Our reply will appear here.')).toBeOnTheScreen();
});

it('refuses a blank note', async () => {
  await enterText('What looks wrong?', '  ');
  await press('Send dispute');

  expect(await screen.findByText('Tell us what looks wrong')).toBeOnTheScreen();
});

it('asks before it discards a note', async () => {
  await enterText('What looks wrong?', 'The date is wrong');
  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
