import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '../device';
import { redactError } from './redactError';

/** Reports to Crashlytics, or to the device log in a build without Firebase configuration files. */
export function createCrashReporter(): CrashReporter {
  if (Constants.expoConfig?.extra?.hasFirebase !== true) {
    return { recordError: (error, operation) => console.warn(redactError(error, operation).stack) };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the native module is linked only with Firebase
  const { getCrashlytics, recordError }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const crashReporter: CrashReporter = {
    recordError: (error, operation) => recordError(crashlytics, redactError(error, operation)),
  };

  // `getCrashlytics` installs a global handler that uploads the error's message and then ends the process.
  const reportFatalError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) reportFatalError(redactError(error, 'globalHandler'), isFatal);
    else crashReporter.recordError(error, 'globalHandler');
  });

  return crashReporter;
}
