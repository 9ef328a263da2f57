import type { PredictedRange, ResultData } from '../../api/schema.generated';

export type RangePosition = 'faster' | 'inside' | 'slower';
export type ResultOutcome = RangePosition | 'unscored' | 'didNotFinish';

export function getRangePosition(timeSec: number, range: PredictedRange): RangePosition {
  if (timeSec < range.lowSec) return 'faster';
  return timeSec > range.highSec ? 'slower' : 'inside';
}

/**
 * The fields that a result stores about its prediction. When a result is edited, `prediction` is its own `range`.
 * `finishSec` is undefined for a race that was not finished, and `prediction` for an unscored one.
 */
export function judgeResult(
  finishSec: number | undefined,
  prediction: PredictedRange | undefined,
): Pick<ResultData, 'range' | 'insideRange'> {
  if (!prediction) return {};

  const range = { lowSec: prediction.lowSec, midSec: prediction.midSec, highSec: prediction.highSec };
  if (finishSec === undefined) return { range };
  return { range, insideRange: getRangePosition(finishSec, range) === 'inside' };
}

export function getResultOutcome({ didFinish, finishSec, range }: ResultData): ResultOutcome {
  if (!didFinish || finishSec === undefined) return 'didNotFinish';
  return range ? getRangePosition(finishSec, range) : 'unscored';
}

export const RESULT_BADGE_LABELS: Record<ResultOutcome, string> = {
  faster: 'Outside',
  inside: 'Inside',
  slower: 'Outside',
  unscored: 'Unscored',
  didNotFinish: 'Did not finish',
};
