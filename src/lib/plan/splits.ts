import type { SplitStrategy } from '../../api/schema.generated';
import type { RangePosition } from '../results/judgeResult';
import { roundToTotal } from '../units/decimal';

const SPLIT_COUNT = 3;

/** The time of each third relative to an even third. */
const SPLIT_FACTORS: Record<SplitStrategy, number[]> = { even: [1, 1, 1], negative: [1.015, 1, 0.985] };

export const TARGET_POSITION_LABELS: Record<RangePosition, string> = {
  faster: 'Faster than your predicted range',
  inside: 'Inside your predicted range',
  slower: 'Slower than your predicted range',
};

export interface Split {
  distanceKm: number;
  durationSec: number;
  /** For the pace, which would otherwise differ between even thirds. */
  unroundedSec: number;
  /** Distance and time from the start to the end of this third. */
  endKm: number;
  elapsedSec: number;
}

/** One split per third of the course, in whole seconds that sum to `targetSec`. */
export function buildSplits(distanceKm: number, targetSec: number, strategy: SplitStrategy): Split[] {
  const splitKm = distanceKm / SPLIT_COUNT;
  const unroundedSecs = SPLIT_FACTORS[strategy].map((factor) => (factor * targetSec) / SPLIT_COUNT);
  const durationsSec = roundToTotal(unroundedSecs, targetSec);
  return durationsSec.map((durationSec, index) => ({
    distanceKm: splitKm,
    durationSec,
    unroundedSec: unroundedSecs[index] ?? durationSec,
    endKm: splitKm * (index + 1),
    elapsedSec: durationsSec.slice(0, index + 1).reduce((sum, seconds) => sum + seconds),
  }));
}
