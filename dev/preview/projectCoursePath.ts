import type { Coordinates } from '../../src/services/device';

interface Point {
  x: number;
  y: number;
}

interface Frame {
  width: number;
  height: number;
  padding: number;
}

/** Projects `path` (equirectangular, north up) and centres it in `frame` at the largest scale that fits. */
export function projectCoursePath(path: Coordinates[], { width, height, padding }: Frame): Point[] {
  const latitude = measureRange(path.map(({ lat }) => lat));
  const longitude = measureRange(path.map(({ lon }) => lon));
  const longitudeScale = Math.cos((latitude.centre * Math.PI) / 180);
  const degreesPerPixel =
    Math.max((longitude.span * longitudeScale) / (width - 2 * padding), latitude.span / (height - 2 * padding)) || 1;

  return path.map(({ lat, lon }) => ({
    x: width / 2 + ((lon - longitude.centre) * longitudeScale) / degreesPerPixel,
    y: height / 2 - (lat - latitude.centre) / degreesPerPixel,
  }));
}

function measureRange(values: number[]): { centre: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { centre: (min + max) / 2, span: max - min };
}
