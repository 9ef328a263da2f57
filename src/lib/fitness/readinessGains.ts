import type { FitnessSummary } from '../../api/schema.generated';
import { TRAINING_RATIO } from '../prediction/modelParameters';
import { predictRace, type PredictableRace } from '../prediction/predictRace';

export type ReadinessFactor = 'weekly' | 'longest' | 'freshness';

/** The training that earns full readiness points for a race of `distanceKm`. */
export function getReadinessTargets(distanceKm: number): { avgWeeklyKm: number; longestKm: number } {
  return {
    avgWeeklyKm: TRAINING_RATIO.weekly * distanceKm,
    longestKm: TRAINING_RATIO.longestForReadiness * distanceKm,
  };
}

/** The rise in readiness for `race` from earning full points for each factor alone. */
export function calculateReadinessGains(
  race: PredictableRace,
  fitness: FitnessSummary,
  today: string,
): Record<ReadinessFactor, number> {
  const { avgWeeklyKm, longestKm } = getReadinessTargets(race.distanceKm);
  const { readiness } = predictRace(race, fitness, today);
  const calculateGain = (changedFitness: FitnessSummary): number =>
    predictRace(race, changedFitness, today).readiness - readiness;

  return {
    weekly: calculateGain({ ...fitness, avgWeeklyKm }),
    longest: calculateGain({ ...fitness, longestKm }),
    freshness: calculateGain({ ...fitness, daysSinceLastUpdate: 0 }),
  };
}
