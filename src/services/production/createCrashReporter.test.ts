import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporter } from './createCrashReporter';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const crashlyticsGlobalHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra = { hasFirebase: true };
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsGlobalHandler);
    return 'crashlytics';
  });
});

it('records a handled error without its message', () => {
  createCrashReporter().recordError(new RangeError('amy@example.com'), 'sync');

  expect(recordError.mock.calls).toEqual([['crashlytics', new Error('RangeError in sync')]]);
});

it('passes a fatal error to the Crashlytics handler without its message', () => {
  createCrashReporter();
  ErrorUtils.getGlobalHandler()(new TypeError('amy@example.com'), true);

  expect(crashlyticsGlobalHandler.mock.calls).toEqual([[new Error('TypeError in globalHandler'), true]]);
});

it('records an uncaught non-fatal error without ending the process', () => {
  createCrashReporter();
  ErrorUtils.getGlobalHandler()('amy@example.com', false);

  expect(recordError.mock.calls).toEqual([['crashlytics', new Error('string in globalHandler')]]);
  expect(crashlyticsGlobalHandler).not.toHaveBeenCalled();
});

describe('without Firebase configuration files', () => {
  beforeEach(() => {
    Constants.expoConfig.extra = { hasFirebase: false };
  });

  it('does not start Crashlytics', () => {
    createCrashReporter();

    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  it('logs an error without its message', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    createCrashReporter().recordError('amy@example.com', 'sync');

    expect(warn).toHaveBeenCalledWith('Error: string in sync');
  });
});
