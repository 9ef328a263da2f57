import type { FitnessNumberKind, Sport, UnitSystem } from '../../api/schema.generated';
import { formatPaceWithUnit } from '../units/pace';
import { formatDistance, formatPower } from '../units/quantity';
import { isDistanceKind } from './currentNumbers';
import type { MissingField } from './summarizeFitness';

export const SPORTS: Sport[] = ['run', 'ride'];
export const SPORT_LABELS: Record<Sport, string> = { run: 'Run', ride: 'Ride' };

const NUMBER_LABELS: Record<Exclude<FitnessNumberKind | MissingField, 'longestKm'>, string> = {
  thresholdPace: 'Threshold pace',
  power5s: '5 s power',
  power1m: '1 min power',
  power5m: '5 min power',
  power20m: '20 min power',
  power60m: '60 min power (FTP)',
  weeklyKm: 'Weekly distance',
  mass: 'Body mass',
};

export function getNumberLabel(kind: FitnessNumberKind | MissingField, sport: Sport): string {
  return kind === 'longestKm' ? `Longest ${sport}` : NUMBER_LABELS[kind];
}

/** "5:00 /km", "250 W" or "16 km". */
export function formatNumberValue(kind: FitnessNumberKind, metricValue: number, unitSystem: UnitSystem): string {
  if (kind === 'thresholdPace') return formatPaceWithUnit(metricValue, unitSystem);
  if (isDistanceKind(kind)) return formatDistance(metricValue, unitSystem);
  return formatPower(metricValue);
}
