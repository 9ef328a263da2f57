import type { ReactElement } from 'react';

import { type FitLevel, getFitLevel } from '../../lib/prediction/predictionLabels';
import { ScoreRing } from '../ui/ScoreRing';

export const FIT_TONES = { good: 'success', stretch: 'warning', notYet: 'danger' } as const satisfies Record<
  FitLevel,
  string
>;

/** Without a score the ring is empty. */
export function FitRing({ score }: { score?: number }): ReactElement {
  return <ScoreRing score={score} label="Fit" color={FIT_TONES[getFitLevel(score ?? 0)]} />;
}
