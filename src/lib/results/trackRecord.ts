import type { ResultData } from '../../api/schema.generated';
import { formatPercent } from '../units/decimal';
import { getResultOutcome, type ResultOutcome } from './judgeResult';

/** A mean deviation below this counts as finishing on the prediction. */
const MIN_TENDENCY_DEVIATION = 0.01;

export interface TrackRecord {
  insideCount: number;
  /** Finishes that had a prediction: the denominator of the hit rate. */
  scoredCount: number;
  unscoredCount: number;
  didNotFinishCount: number;
  /** The mean of `calculateDeviation` over the scored finishes. */
  meanDeviation: number | undefined;
}

/** The finish time relative to the middle of its range: 0.02 is 2% slower. Undefined unless the result is scored. */
function calculateDeviation({ didFinish, finishSec, range }: ResultData): number | undefined {
  return didFinish && finishSec !== undefined && range ? finishSec / range.midSec - 1 : undefined;
}

export function buildTrackRecord(results: readonly ResultData[]): TrackRecord {
  const outcomes = results.map(getResultOutcome);
  const countOutcome = (expected: ResultOutcome): number => outcomes.filter((outcome) => outcome === expected).length;
  const deviations = results.map(calculateDeviation).filter((deviation) => deviation !== undefined);
  const deviationSum = deviations.reduce((sum, deviation) => sum + deviation, 0);
  return {
    insideCount: countOutcome('inside'),
    scoredCount: deviations.length,
    unscoredCount: countOutcome('unscored'),
    didNotFinishCount: countOutcome('didNotFinish'),
    meanDeviation: deviations.length > 0 ? deviationSum / deviations.length : undefined,
  };
}

/** "100% (1/1)", or undefined before the first scored finish. */
export function formatHitRate({ insideCount, scoredCount }: TrackRecord): string | undefined {
  if (scoredCount === 0) return undefined;
  return `${formatPercent(insideCount / scoredCount)} (${insideCount}/${scoredCount})`;
}

/** "You tend to finish 3% slower than predicted", or undefined before the first scored finish. */
export function describeTendency({ meanDeviation, scoredCount }: TrackRecord): string | undefined {
  if (meanDeviation === undefined) return undefined;

  const subject = scoredCount === 1 ? 'You finished' : 'You tend to finish';
  const size = Math.abs(meanDeviation);
  if (size < MIN_TENDENCY_DEVIATION) {
    return `${scoredCount === 1 ? subject : 'On average you finish'} right on your prediction`;
  }
  return `${subject} ${formatPercent(size)} ${meanDeviation > 0 ? 'slower' : 'faster'} than predicted`;
}
