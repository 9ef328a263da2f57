import type { PredictedRange, Race, UnitSystem } from '../../api/schema.generated';
import { formatMinutesAndSeconds, parseDuration, SECONDS_PER_HOUR } from './duration';
import { formatQuantityParts, formatSpeed, getUnit } from './quantity';

/** A race or one split of it. */
export type SportDistance = Pick<Race, 'sport' | 'distanceKm'>;

/** Seconds per kilometre or per mile. */
export function convertPaceFromMetric(secPerKm: number, unitSystem: UnitSystem): number {
  return secPerKm * getUnit('distance', unitSystem).metricSize;
}

/** "/km" or "/mi". */
export function getPaceUnit(unitSystem: UnitSystem): string {
  return `/${getUnit('distance', unitSystem).symbol}`;
}

/** "5:00", per kilometre or per mile, without the unit. */
export function formatPace(secPerKm: number, unitSystem: UnitSystem): string {
  return formatMinutesAndSeconds(convertPaceFromMetric(secPerKm, unitSystem));
}

/** "5:00 /km" or "8:03 /mi". */
export function formatPaceWithUnit(secPerKm: number, unitSystem: UnitSystem): string {
  return `${formatPace(secPerKm, unitSystem)} ${getPaceUnit(unitSystem)}`;
}

/** Reads "m:ss" per kilometre or per mile as unrounded s/km. The limits of a valid pace are not checked. */
export function parsePace(text: string, unitSystem: UnitSystem): number | null {
  const secPerUnit = parseDuration(text);
  return secPerUnit === null ? null : secPerUnit / getUnit('distance', unitSystem).metricSize;
}

export function calculateSpeedKmh(distanceKm: number, durationSec: number): number {
  return (distanceKm * SECONDS_PER_HOUR) / durationSec;
}

/** "5:41 /km" for a run and "32.8 km/h" for a ride. */
export function formatPaceOrSpeed(
  { sport, distanceKm }: SportDistance,
  durationSec: number,
  unitSystem: UnitSystem,
): string {
  if (sport === 'run') return formatPaceWithUnit(durationSec / distanceKm, unitSystem);
  return formatSpeed(calculateSpeedKmh(distanceKm, durationSec), unitSystem);
}

/** "5:10 – 5:29 /km" for a run and "31.8 – 33.8 km/h" for a ride. */
export function formatPaceOrSpeedRange(race: SportDistance, range: PredictedRange, unitSystem: UnitSystem): string {
  const { sport, distanceKm } = race;
  if (sport === 'run') {
    return `${formatPace(range.lowSec / distanceKm, unitSystem)} – ${formatPaceOrSpeed(race, range.highSec, unitSystem)}`;
  }
  const lowSpeed = formatQuantityParts(calculateSpeedKmh(distanceKm, range.highSec), 'speed', unitSystem);
  return `${lowSpeed.value} – ${formatPaceOrSpeed(race, range.lowSec, unitSystem)}`;
}
