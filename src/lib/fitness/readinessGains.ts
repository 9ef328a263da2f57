import type { FitnessSummary, UnitSystem } from '../../api/schema.generated';
import { formatDaysAgo } from '../dates/formatDate';
import { TRAINING_RATIO } from '../prediction/modelParameters';
import { predictRace, type PredictableRace } from '../prediction/predictRace';
import { formatDistance } from '../units/quantity';

export type ReadinessFactor = 'weekly' | 'longest' | 'freshness';

export interface ReadinessGain {
  factor: ReadinessFactor;
  title: string;
  detail: string;
  /** The rise in readiness from this change alone. */
  points: number;
}

/** The training that earns full readiness points for a race of `distanceKm`. */
export function getReadinessTargets(distanceKm: number): { avgWeeklyKm: number; longestKm: number } {
  return {
    avgWeeklyKm: TRAINING_RATIO.weekly * distanceKm,
    longestKm: TRAINING_RATIO.longestForReadiness * distanceKm,
  };
}

/** The changes that would raise readiness for `race`, largest first. Empty at 100. */
export function listReadinessGains(
  race: PredictableRace,
  fitness: FitnessSummary,
  today: string,
  unitSystem: UnitSystem,
): ReadinessGain[] {
  const { avgWeeklyKm, longestKm } = getReadinessTargets(race.distanceKm);
  const { readiness } = predictRace(race, fitness, today);
  const calculateGain = (changedFitness: FitnessSummary): number =>
    predictRace(race, changedFitness, today).readiness - readiness;

  const gains: ReadinessGain[] = [
    {
      factor: 'weekly',
      title: `Build up to ${formatDistance(avgWeeklyKm, unitSystem)} a week`,
      detail: `You average ${formatDistance(fitness.avgWeeklyKm, unitSystem)}`,
      points: calculateGain({ ...fitness, avgWeeklyKm }),
    },
    {
      factor: 'longest',
      title: `Build your longest ${fitness.sport} to ${formatDistance(longestKm, unitSystem)}`,
      detail: `Your longest is ${formatDistance(fitness.longestKm, unitSystem)}`,
      points: calculateGain({ ...fitness, longestKm }),
    },
    {
      factor: 'freshness',
      title: 'Update or confirm your numbers',
      detail: `Last updated ${formatDaysAgo(fitness.daysSinceLastUpdate)}`,
      points: calculateGain({ ...fitness, daysSinceLastUpdate: 0 }),
    },
  ];
  return gains.filter((gain) => gain.points > 0).sort((first, second) => second.points - first.points);
}
