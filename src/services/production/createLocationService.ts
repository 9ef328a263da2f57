import * as Location from 'expo-location';

import type { CrashReporter, LocationOutcome, LocationService } from '../device';

const POSITION_TIMEOUT_MS = 15_000;
/** About 1 km. The privacy manifest declares coarse location, which allows at most 2 decimals. */
const COORDINATE_DECIMAL_COUNT = 2;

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
        const coordinates = { lat: roundCoordinate(coords.latitude), lon: roundCoordinate(coords.longitude) };
        resolve({ status: 'located', coordinates });
      }, reject)
      .finally(() => clearTimeout(timeout));
  });
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}
