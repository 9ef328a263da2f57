import { screen } from '@testing-library/react-native';

import { openAppWith, press } from '../support/renderApp';

it('opens Home for a returning athlete', async () => {
  await openAppWith();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('selects the tab that is pressed', async () => {
  await openAppWith();

  await press('Races', 'tab');

  expect(screen.getByRole('tab', { name: 'Races' })).toBeSelected();
});
