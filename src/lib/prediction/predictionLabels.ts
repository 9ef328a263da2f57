import type { Limiter } from '../../api/schema.generated';
import { formatDurationRange, formatHoursAndMinutes } from '../units/duration';
import type { Prediction } from './predictRace';

const MIN_GOOD_FIT_SCORE = 80;
const MIN_STRETCH_FIT_SCORE = 60;
const MAX_UNFLAGGED_CONSERVATIVE_RATIO = 1.25;

export type FitLevel = 'good' | 'stretch' | 'notYet';

export const CUTOFF_WARNING = 'Cutoff at risk';

export const FIT_LABELS: Record<FitLevel, string> = { good: 'Good fit', stretch: 'A stretch', notYet: 'Not yet' };

export const LIMITER_LABELS: Record<Limiter, string> = {
  climbing: 'Climbing',
  surface: 'Surface',
  endurance: 'Endurance',
  distance: 'Distance',
};

export function getFitLevel(fitScore: number): FitLevel {
  if (fitScore >= MIN_GOOD_FIT_SCORE) return 'good';
  return fitScore >= MIN_STRETCH_FIT_SCORE ? 'stretch' : 'notYet';
}

/** "Allow up to 4 h 33 min". */
export function formatConservativeTime(conservativeSec: number): string {
  return `Allow up to ${formatHoursAndMinutes(conservativeSec)}`;
}

/** The badge that a race row shows instead of the limiter, if any. */
export function getRowWarning(prediction: Prediction): { kind: 'cutoff' | 'conservative'; label: string } | undefined {
  const { breakdown, conservativeSec, midSec } = prediction;
  if (breakdown.isCutoffAtRisk) return { kind: 'cutoff', label: CUTOFF_WARNING };
  if (conservativeSec <= MAX_UNFLAGGED_CONSERVATIVE_RATIO * midSec) return undefined;
  return { kind: 'conservative', label: `Allow ${formatHoursAndMinutes(conservativeSec)}` };
}

/** The range that a race row shows, or what it needs for one. */
export function formatRowRange(prediction: Prediction | undefined): string {
  return prediction ? formatDurationRange(prediction) : 'Add numbers to predict';
}
