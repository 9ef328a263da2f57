import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';
import { NativeCourseMap } from './NativeCourseMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('react-native-maps', () => ({}));

const crashReporter = { recordError: jest.fn() };

it('provides the map when the build has a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(createDeviceServices(crashReporter).CourseMap).toBe(NativeCourseMap);
});

it('provides the map without a Google Maps key on iOS only', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(createDeviceServices(crashReporter).CourseMap).toBe(Platform.select({ ios: NativeCourseMap, android: null }));
});
