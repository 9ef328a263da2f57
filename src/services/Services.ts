import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type {
  CourseMapProps,
  CrashReporter,
  FileSharer,
  LocationService,
  SpeechRecognizer,
  TokenStore,
} from './device';
import type { Push } from './push';

/** Everything that needs a device or differs between the production and dev entry points. */
export interface Services {
  apiBaseUrl: string;
  tokenStore: TokenStore;
  billing: Billing;
  push: Push;
  crashReporter: CrashReporter;
  locationService: LocationService;
  speechRecognizer: SpeechRecognizer;
  fileSharer: FileSharer;
  /** Null where no map can be drawn, as on Android without a Google Maps key. */
  CourseMap: ComponentType<CourseMapProps> | null;
}
