import type { DistanceBand, Race, Sport, UnitSystem } from '../../api/schema.generated';
import { formatDistance, formatQuantityParts } from '../units/quantity';

interface BandDefinition {
  label: string;
  /** Exclusive. */
  minKm: number;
  maxKm: number;
}

const BANDS: Record<DistanceBand, BandDefinition> = {
  '5k': { label: '5K', minKm: 0, maxKm: 7.5 },
  '10k': { label: '10K', minKm: 7.5, maxKm: 15 },
  half: { label: 'Half', minKm: 15, maxKm: 30 },
  marathon: { label: 'Marathon', minKm: 30, maxKm: 43 },
  ultra: { label: 'Ultra', minKm: 43, maxKm: Infinity },
  short: { label: 'Short', minKm: 0, maxKm: 60 },
  medium: { label: 'Medium', minKm: 60, maxKm: 110 },
  long: { label: 'Long', minKm: 110, maxKm: 170 },
  epic: { label: 'Epic', minKm: 170, maxKm: Infinity },
};

/** Shortest first. */
export const DISTANCE_BANDS_BY_SPORT: Record<Sport, [DistanceBand, ...DistanceBand[]]> = {
  run: ['5k', '10k', 'half', 'marathon', 'ultra'],
  ride: ['short', 'medium', 'long', 'epic'],
};

export function getDistanceBand({ sport, distanceKm }: Pick<Race, 'sport' | 'distanceKm'>): DistanceBand {
  return DISTANCE_BANDS_BY_SPORT[sport].reduce((band, longerBand) =>
    distanceKm > BANDS[longerBand].minKm ? longerBand : band,
  );
}

/** "Half". */
export function getDistanceBandLabel(band: DistanceBand): string {
  return BANDS[band].label;
}

/** "Up to 7.5 km", "15 – 30 km" or "Over 26.7 mi". */
export function formatDistanceBandRange(band: DistanceBand, unitSystem: UnitSystem): string {
  const { minKm, maxKm } = BANDS[band];
  if (minKm === 0) return `Up to ${formatDistance(maxKm, unitSystem)}`;
  if (maxKm === Infinity) return `Over ${formatDistance(minKm, unitSystem)}`;
  return `${formatQuantityParts(minKm, 'distance', unitSystem).value} – ${formatDistance(maxKm, unitSystem)}`;
}
