import type { PredictedRange, Race, Sport } from '../../api/schema.generated';
import { formatDuration, SECONDS_PER_HOUR } from '../units/duration';
import { getRangePosition } from './judgeResult';

const MAX_PLAUSIBLE_SPEED_KMH: Record<Sport, number> = { run: 30, ride: 70 };

/** "Inside your range", or "1:30 slower than your range", measured from the nearer end. */
export function describeRangePosition(finishSec: number, range: PredictedRange): string {
  const position = getRangePosition(finishSec, range);
  if (position === 'inside') return 'Inside your range';

  const gapSec = position === 'faster' ? range.lowSec - finishSec : finishSec - range.highSec;
  return `${formatDuration(gapSec)} ${position} than your range`;
}

/** Names a rating from 1 to 10. */
export function describeEffort(effort: number): string {
  if (effort <= 3) return 'Easy';
  if (effort <= 5) return 'Steady';
  if (effort <= 7) return 'Hard';
  return effort <= 9 ? 'Very hard' : 'All out';
}

/** Detects hours and minutes that were typed as minutes and seconds, such as 3:45 for a marathon. */
export function isImplausiblyFast(
  { sport, distanceKm }: Pick<Race, 'sport' | 'distanceKm'>,
  finishSec: number,
): boolean {
  return (distanceKm * SECONDS_PER_HOUR) / finishSec > MAX_PLAUSIBLE_SPEED_KMH[sport];
}
