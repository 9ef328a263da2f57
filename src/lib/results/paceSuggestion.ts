import type { PredictionData, ResultData } from '../../api/schema.generated';
import { describeRangePosition } from './describeResult';
import { getImpliedThresholdPace } from './impliedPace';

export interface PaceSuggestion {
  secPerKm: number;
  /** Why the pace is offered, in the athlete's words. */
  reason: string;
}

interface SuggestionInputs {
  result: ResultData;
  /** The result before an edit. */
  previousResult: ResultData | undefined;
  frozenPrediction: PredictionData | undefined;
  currentSecPerKm: number | undefined;
}

/** The implied pace of a result that was just saved, unless the athlete already has it or only edited the note. */
export function suggestPace(inputs: SuggestionInputs): PaceSuggestion | undefined {
  const { result, previousResult, frozenPrediction, currentSecPerKm = 0 } = inputs;
  const { finishSec, effort, range } = result;
  if (!frozenPrediction || !range || finishSec === undefined) return undefined;
  if (previousResult?.finishSec === finishSec && previousResult.effort === effort) return undefined;

  const secPerKm = getImpliedThresholdPace(result, frozenPrediction);
  if (secPerKm === undefined || Math.round(secPerKm) === Math.round(currentSecPerKm)) return undefined;

  const position = describeRangePosition(finishSec, range);
  return { secPerKm, reason: `You raced hard and finished ${position}. This threshold pace would have predicted it.` };
}
