import type { ReactElement } from 'react';

import { getFitLevel } from '../../lib/prediction/predictionLabels';
import { ScoreRing } from '../ui/ScoreRing';
import { FIT_TONES } from './predictionBadges';

/** Without a score the ring is empty. */
export function FitRing({ score }: { score?: number }): ReactElement {
  return <ScoreRing score={score} label="Fit" color={FIT_TONES[getFitLevel(score ?? 0)]} />;
}
