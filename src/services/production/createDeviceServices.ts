import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from '../device';
import type { Services } from '../Services';
import { createFileSharer } from './createFileSharer';
import { createLocationService } from './createLocationService';
import { NativeCourseMap } from './NativeCourseMap';
import { secureTokenStore } from './secureTokenStore';
import { systemSpeechRecognizer } from './systemSpeechRecognizer';

export type DeviceServices = Omit<Services, 'apiBaseUrl' | 'billing' | 'push' | 'crashReporter'>;

/** The adapters that need a phone but no vendor account. */
export function createDeviceServices(crashReporter: CrashReporter): DeviceServices {
  // iOS draws Apple Maps. On Android, mounting a MapView without a Google Maps key crashes the app.
  const canDrawMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

  return {
    tokenStore: secureTokenStore,
    locationService: createLocationService(crashReporter),
    speechRecognizer: systemSpeechRecognizer,
    fileSharer: createFileSharer(crashReporter),
    CourseMap: canDrawMap ? NativeCourseMap : null,
  };
}
