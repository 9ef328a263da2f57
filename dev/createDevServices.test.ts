import { registerDevMenuItems } from 'expo-dev-client';

import { secureTokenStore } from '../src/services/production/secureTokenStore';
import { createDevServices } from './createDevServices';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn(async () => undefined) }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-maps', () => ({}));

function selectDevMenuItem(name) {
  const [items] = registerDevMenuItems.mock.lastCall;
  items.find((item) => item.name === name).callback();
}

it('addresses the API on the host that serves the bundle', () => {
  expect(createDevServices().apiBaseUrl).toBe('http://192.168.1.20:4000');
});

it('uses the real device adapters on a phone', () => {
  expect(createDevServices().tokenStore).toBe(secureTokenStore);
});

it('switches the billing mode from the dev menu', async () => {
  const { billing } = createDevServices();

  selectDevMenuItem('Billing mode: refused');

  expect(await billing.purchase()).toEqual({ status: 'refused' });
});

it('denies the push permission from the dev menu', async () => {
  const { push } = createDevServices();

  selectDevMenuItem('Push: deny permission');

  expect(await push.requestPermission()).toBe('denied');
});

it('delivers a push message from the dev menu', () => {
  const listener = jest.fn();
  createDevServices().push.onReceive(listener);

  selectDevMenuItem('Push: deliver a message');

  expect(listener).toHaveBeenCalledWith({ raceId: 'r_102', title: 'Spring Half matches your alert' });
});
