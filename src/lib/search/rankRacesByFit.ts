import type { FitnessSummary, Race } from '../../api/schema.generated';
import { compareStrings } from '../dates/calendarDate';
import { createRacePredictor, type Prediction } from '../prediction/predictRace';

interface RankedRace {
  race: Race;
  prediction: Prediction;
}

/** Exceeds every value of one term of the sort key, since a percentage is at most 100. */
const SORT_KEY_RADIX = 101;

/** Packs fit score (descending), cutoff risk and course share into one number, which is quick to compare. */
function calculateSortKey({ fitScore, breakdown }: Prediction): number {
  const courseSec = breakdown.climbSec + breakdown.surfaceSec;
  const coursePercent = Math.round((100 * courseSec) / (breakdown.flatSec + courseSec + breakdown.enduranceSec));
  const cutoffRisk = breakdown.isCutoffAtRisk ? 1 : 0;
  return ((100 - fitScore) * SORT_KEY_RADIX + cutoffRisk) * SORT_KEY_RADIX + coursePercent;
}

export function compareRacesByDate(first: Race, second: Race): number {
  return compareStrings(first.date, second.date) || compareStrings(first.id, second.id);
}

/**
 * Best fit first; then races whose cutoff is not at risk, the smaller share of time lost to climbing and surface,
 * date and id. Races of another sport than `fitness` have no prediction and are left out.
 */
export function rankRacesByFit(races: readonly Race[], fitness: FitnessSummary, today: string): RankedRace[] {
  const predict = createRacePredictor(fitness, today);
  return races
    .filter((race) => race.sport === fitness.sport)
    .map((race) => {
      const prediction = predict(race);
      return { race, prediction, sortKey: calculateSortKey(prediction) };
    })
    .sort((first, second) => first.sortKey - second.sortKey || compareRacesByDate(first.race, second.race));
}
