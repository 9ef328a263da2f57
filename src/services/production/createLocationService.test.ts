import * as Location from 'expo-location';

import { createLocationService } from './createLocationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const crashReporter = { recordError: jest.fn() };
const { getCurrentLocation } = createLocationService(crashReporter);

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53.48076, longitude: -2.24263 } });
});

it('returns the position rounded to 2 decimals', async () => {
  expect(await getCurrentLocation()).toEqual({ status: 'located', coordinates: { lat: 53.48, lon: -2.24 } });
});

it('requests low accuracy', async () => {
  await getCurrentLocation();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({ accuracy: Location.Accuracy.Low });
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getCurrentLocation()).toEqual({ status: 'denied' });
});

it('reports unavailable when the position request fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('reports unavailable after the 15 s timeout', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const outcome = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toEqual({ status: 'unavailable' });
});
