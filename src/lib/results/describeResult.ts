import type { PredictedRange, Sport } from '../../api/schema.generated';
import { FINISH_TIME_FIELD } from '../forms/timeFields';
import { formatDuration } from '../units/duration';
import { calculateSpeedKmh, type SportDistance } from '../units/pace';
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
export function isImplausiblyFast({ sport, distanceKm }: SportDistance, finishSec: number): boolean {
  return calculateSpeedKmh(distanceKm, finishSec) > MAX_PLAUSIBLE_SPEED_KMH[sport];
}

/** Says how to type `seconds` as hours and minutes, if it is implausible as it is and would be valid that way. */
export function suggestHours(race: SportDistance, seconds: number): string | undefined {
  const hoursText = `${formatDuration(seconds)}:00`;
  if (!isImplausiblyFast(race, seconds) || FINISH_TIME_FIELD.parse(hoursText).error !== undefined) return undefined;
  return `That reads as minutes and seconds. For hours, type ${hoursText}`;
}
