import { screen, waitFor } from '@testing-library/react-native';

import { unavailablePush } from '../../src/services/production/unavailableServices';
import { TEST_API_URL } from '../support/createFakeServices';
import { openApp, openAppWith, press } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';

it('opens Home for a returning athlete', async () => {
  await openAppWith();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('selects the tab that is pressed', async () => {
  await openAppWith();

  await press('Races', 'tab');

  expect(screen.getByRole('tab', { name: 'Races' })).toBeSelected();
});

it('reports an unexpected error in a background query', async () => {
  const { email, api } = await seedAccount(TEST_API_URL);
  await api.post('/alerts', { sport: 'run', filter: { months: [] } });
  const error = new Error('Push registration failed');

  const { crashReporter } = await openApp(email, {
    push: { ...unavailablePush, register: () => Promise.reject(error) },
  });

  await waitFor(() => expect(crashReporter.recordError).toHaveBeenCalledWith(error, 'query'));
});
