import { screen, waitFor } from '@testing-library/react-native';

import { unavailablePush } from '../../src/services/production/unavailableServices';
import { TEST_API_URL } from '../support/createFakeServices';
import { openApp, openAppWith, press } from '../support/renderApp';
import { seedAccount } from '../support/seedAccount';

async function createFirstAlert(overrides = {}) {
  const { services } = await openAppWith({}, overrides);
  await openAlerts();
  await press('Create an alert');
  await press('Set alert');
  await screen.findByRole('switch', { name: 'All runs' });
  return services;
}

async function openAppWithAlert() {
  const { email, api } = await seedAccount(TEST_API_URL);
  await api.post('/alerts', { sport: 'ride', filter: { surface: 'gravel', months: [] } });
  return { api, services: await openApp(email) };
}

async function openAlerts() {
  await press('Profile', 'tab');
  await press(/^Race alerts/);
}

it('asks for the push permission with the first alert', async () => {
  const { push } = await createFirstAlert();

  await waitFor(() => expect(push.requestPermission).toHaveBeenCalledTimes(1));
});

it('says that alerts show in the app only when push is unavailable', async () => {
  await createFirstAlert({ push: unavailablePush });

  expect(await screen.findByText(/^Notifications aren’t available here/)).toBeOnTheScreen();
});

it('registers for push without a prompt after signing in with alerts', async () => {
  const { push } = (await openAppWithAlert()).services;

  await waitFor(() => expect(push.register).toHaveBeenCalledTimes(1));

  expect(push.requestPermission).not.toHaveBeenCalled();
});

it('edits an alert', async () => {
  await openAppWithAlert();
  await openAlerts();

  await press(/^Edit Gravel rides/);
  await press('100 km', 'radio');
  await press('Jun', 'checkbox');
  await press('Save alert');

  expect(await screen.findByRole('button', { name: 'Edit Gravel rides, Within 100 km · Jun' })).toBeOnTheScreen();
});

it('switches an alert off', async () => {
  const { api } = await openAppWithAlert();
  await openAlerts();

  await press('Gravel rides', 'switch');

  await waitFor(async () => expect((await api.get('/alerts')).data.alerts).toMatchObject([{ active: false }]));
});

it('deletes an alert after confirmation', async () => {
  await openAppWithAlert();
  await openAlerts();

  await press(/^Edit Gravel rides/);
  await press('Delete alert');
  await press('Delete');

  expect(await screen.findByRole('button', { name: 'Create an alert' })).toBeOnTheScreen();
});
