import type { PredictedRange, Race, ResultData } from '../../api/schema.generated';
import { calculateDeviation } from './trackRecord';

export interface ScoredFinish {
  race: Race;
  result: ResultData;
  finishSec: number;
  range: PredictedRange;
  /** As `calculateDeviation` returns it. */
  deviation: number;
}

/** The finishes that had a prediction, in the order of `completedRaces`. */
export function listScoredFinishes(completedRaces: { race: Race; result: ResultData | undefined }[]): ScoredFinish[] {
  return completedRaces.flatMap(({ race, result }) => {
    const deviation = result && calculateDeviation(result);
    if (deviation === undefined || !result?.range || result.finishSec === undefined) return [];
    return { race, result, finishSec: result.finishSec, range: result.range, deviation };
  });
}
