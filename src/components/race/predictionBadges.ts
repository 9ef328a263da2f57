import { CUTOFF_WARNING, FIT_LABELS, type FitLevel, getFitLevel } from '../../lib/prediction/predictionLabels';
import type { Tone } from '../../theme/palettes';
import type { BadgeProps } from '../ui/Badge';

export const FIT_TONES = { good: 'success', stretch: 'warning', notYet: 'danger' } satisfies Record<FitLevel, Tone>;

export const CUTOFF_BADGE: BadgeProps = { label: CUTOFF_WARNING, tone: 'danger' };

export function getFitBadge(fitScore: number): BadgeProps {
  const fitLevel = getFitLevel(fitScore);
  return { label: FIT_LABELS[fitLevel], tone: FIT_TONES[fitLevel] };
}
