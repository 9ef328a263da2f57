import { Linking } from 'react-native';

import { reportUnexpectedError } from '../sync/runtimeServices';
import { showFailure } from './feedback';

/** Opens `url` in the browser or in the app that handles it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch((error: unknown) => {
    reportUnexpectedError(error, 'openLink');
    showFailure('No app on this phone can open that link');
  });
}
