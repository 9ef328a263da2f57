import * as Location from 'expo-location';

import { roundCoordinates } from '../../lib/search/coordinates';
import type { CrashReporter, LocationOutcome, LocationService } from '../device';

const POSITION_TIMEOUT_MS = 15_000;

export function createLocationService(crashReporter: CrashReporter): LocationService {
  return {
    async getCurrentLocation() {
      try {
        const permission = await Location.requestForegroundPermissionsAsync();
        return permission.granted ? await readPosition() : { status: 'denied' };
      } catch (error) {
        crashReporter.recordError(error, 'getCurrentLocation');
        return { status: 'unavailable' };
      }
    },
  };
}

// `getCurrentPositionAsync` has no timeout option, and stays pending while the phone has no fix.
function readPosition(): Promise<LocationOutcome> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(({ coords }) => {
        const coordinates = roundCoordinates({ lat: coords.latitude, lon: coords.longitude });
        resolve({ status: 'located', coordinates });
      }, reject)
      .finally(() => clearTimeout(timeout));
  });
}
