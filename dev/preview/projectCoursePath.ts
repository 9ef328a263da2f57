import type { Coordinates } from '../../src/api/schema.generated';
import { getCourseRegion } from '../../src/services/production/getCourseRegion';

/** Projects `path` (equirectangular, north up) into `width` × `height` pixels, framed as on the phone's map. */
export function projectCoursePath(path: Coordinates[], width: number, height: number): { x: number; y: number }[] {
  const region = getCourseRegion(path);
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const degreesPerPixel = Math.max((region.longitudeDelta * longitudeScale) / width, region.latitudeDelta / height);

  return path.map(({ lat, lon }) => ({
    x: width / 2 + ((lon - region.longitude) * longitudeScale) / degreesPerPixel,
    y: height / 2 - (lat - region.latitude) / degreesPerPixel,
  }));
}
