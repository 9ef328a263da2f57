import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, openAppWith, openRace, press, pressAndroidBack } from '../support/renderApp';

it('explains the prediction of a race found in Search', async () => {
  await openAppWith();

  await openRace('Pennine Hill 10K');

  expect(screen.getByText('600 m of gain adds 6:00, more than anything else on this course.')).toBeOnTheScreen();
});

it('moves the prediction when the pace is edited in place', async () => {
  await openAppWith();
  await openRace('Canal Flat 10K');

  await press(/^Flat time/);
  await enterText('Threshold pace', '400');
  await press('Save');

  expect(await screen.findByText('Middle 39:02')).toBeOnTheScreen();
});

it('undoes Track from the toast', async () => {
  await openAppWith();
  await openRace('Canal Flat 10K');
  await press('Track');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Track' })).toBeOnTheScreen();
});

it('links to maps where no map can be drawn', async () => {
  await openAppWith({}, { CourseMap: null });

  await openRace('Canal Flat 10K');

  expect(screen.getByRole('button', { name: /Open in maps/ })).toBeOnTheScreen();
});

it('filters by the distance band chosen in the picker', async () => {
  await openAppWith();
  await press('Search', 'tab');
  await press('Distance');

  fireEvent(screen.getByLabelText('Distance'), 'valueChange', 'ultra');
  await press(/^Show \d+ races/);

  expect(await screen.findByRole('button', { name: /^Lakeland 50,/ })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes an open sheet first on Android back', async () => {
    await openAppWith();
    await openRace('Canal Flat 10K');
    await press('More actions');

    await pressAndroidBack();

    await waitFor(() => expect(screen.queryByText('This race')).toBeNull());
    expect(screen.getByRole('heading', { name: 'Canal Flat 10K' })).toBeOnTheScreen();
  });
}
