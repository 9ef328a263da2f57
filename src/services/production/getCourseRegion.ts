import type { Region } from 'react-native-maps';

import type { Coordinates } from '../../api/schema.generated';

const MARGIN_FACTOR = 1.3;
const MINIMUM_DELTA_DEGREES = 0.005;
/** A race without a route is located only to its town, so the map shows about 15 km around it. */
const SINGLE_POINT_DELTA_DEGREES = 0.15;

/** Returns the map region that contains `points` with a margin. */
export function getCourseRegion(points: Coordinates[]): Region {
  const minimumDelta = points.length === 1 ? SINGLE_POINT_DELTA_DEGREES : MINIMUM_DELTA_DEGREES;
  const latitude = measureRange(points.map(({ lat }) => lat));
  const longitude = measureRange(points.map(({ lon }) => lon));

  return {
    latitude: latitude.centre,
    longitude: longitude.centre,
    latitudeDelta: Math.max(minimumDelta, latitude.span * MARGIN_FACTOR),
    longitudeDelta: Math.max(minimumDelta, longitude.span * MARGIN_FACTOR),
  };
}

function measureRange(values: number[]): { centre: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { centre: (min + max) / 2, span: max - min };
}
