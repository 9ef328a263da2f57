import { createProductionServices } from './createProductionServices';

jest.mock('./createDeviceServices', () => ({ createDeviceServices: () => ({}) }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
});

it('uses the configured https API address', () => {
  expect(createProductionServices().apiBaseUrl).toBe('https://api.example.com');
});

it.each(['http://api.example.com', 'api.example.com', 'https://', ''])('refuses the API address "%s"', (address) => {
  process.env.EXPO_PUBLIC_API_URL = address;

  expect(createProductionServices).toThrow(`Invalid EXPO_PUBLIC_API_URL: expected an https URL, received "${address}"`);
});

it('refuses to start without an API address', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(createProductionServices).toThrow('Invalid EXPO_PUBLIC_API_URL');
});

it.each(['getOffer', 'purchase', 'restore', 'entitlement'])('reports billing.%s as unavailable', async (method) => {
  expect(await createProductionServices().billing[method]()).toEqual({ status: 'unavailable' });
});

it('reports the push permission as unavailable', async () => {
  expect(await createProductionServices().push.requestPermission()).toBe('unavailable');
});

it('reports push registration as unavailable', async () => {
  expect(await createProductionServices().push.register()).toEqual({ status: 'unavailable' });
});
