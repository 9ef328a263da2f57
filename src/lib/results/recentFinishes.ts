import type { PredictedRange, Race, ResultData } from '../../api/schema.generated';

/** As many as fit across the chart on a small phone. */
export const MAX_RECENT_FINISH_COUNT = 8;

export interface ScoredFinish {
  race: Race;
  range: PredictedRange;
  finishSec: number;
}

/** The newest finishes that had a prediction. `completedRaces` and the result are newest first. */
export function listRecentFinishes(completedRaces: { race: Race; result: ResultData | undefined }[]): ScoredFinish[] {
  return completedRaces
    .flatMap(({ race, result }) =>
      result?.range && result.finishSec !== undefined ? { race, range: result.range, finishSec: result.finishSec } : [],
    )
    .slice(0, MAX_RECENT_FINISH_COUNT);
}
