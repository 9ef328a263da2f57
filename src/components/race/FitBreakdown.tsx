import type { ReactElement } from 'react';

import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { formatWeekRange } from '../../lib/dates/formatDate';
import { listFitAdjustments, listReadinessTerms } from '../../lib/prediction/explainFit';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { joinUnbroken } from '../ui/joinUnbroken';
import type { BreakdownProps } from './TimeBreakdown';
import { getFitBadge } from './predictionBadges';

const EDITED_KINDS = { weekly: 'weeklyKm', longest: 'longestKm', freshness: undefined } as const;

/** The points of readiness, and the penalties that lead from it to the fit score. */
export function FitBreakdown({ inputs, onEdit }: BreakdownProps): ReactElement {
  const { race, prediction } = inputs;
  const { averagedWeeks } = useFitnessProfile(race.sport);

  const adjustments = listFitAdjustments(prediction);
  // The current weeks are not those behind a frozen prediction.
  const weekRanges = onEdit && averagedWeeks.map(({ weekStart }) => formatWeekRange(weekStart));

  return (
    <>
      <Divider between="sections" />
      <SectionHeader title={`Why your fit is ${prediction.fitScore}`}>
        <Badge {...getFitBadge(prediction.fitScore)} />
      </SectionHeader>
      {listReadinessTerms(inputs).map(({ factor, label, detail, points, maxPoints }) => {
        const kind = EDITED_KINDS[factor];
        return (
          <ListRow
            key={factor}
            title={label}
            caption={
              factor === 'weekly' && weekRanges ? `${detail}\nAverage of ${joinUnbroken(weekRanges, ', ')}` : detail
            }
            value={`${points} of ${maxPoints}`}
            actionIcon="edit-2"
            onPress={onEdit && kind && (() => onEdit(kind))}
          />
        );
      })}
      <ListRow
        title="Readiness"
        caption={
          adjustments.length === 0 ? 'No penalty applies, so this is your fit score' : 'The three above, added up'
        }
        value={String(prediction.readiness)}
      />
      {adjustments.map(({ factor, label, detail, points }) => (
        <ListRow
          key={factor}
          title={label}
          titleColor={points < 0 ? 'danger' : undefined}
          caption={detail}
          value={`${points < 0 ? '−' : '+'}${Math.abs(points)}`}
        />
      ))}
    </>
  );
}
