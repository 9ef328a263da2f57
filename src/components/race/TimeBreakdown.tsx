import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { FitnessNumberKind, FitnessSummary } from '../../api/schema.generated';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import type { NumberTarget } from '../../lib/forms/numberForm';
import {
  type ExplanationInputs,
  explainRangeMargin,
  listTimeTerms,
  type TimeTerm,
} from '../../lib/prediction/explainTime';
import { formatDuration, formatHoursAndMinutes } from '../../lib/units/duration';
import { formatMass } from '../../lib/units/quantity';
import type { ColorRole } from '../../theme/palettes';
import { LegendDot } from '../ui/LegendDot';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ShareBar } from '../ui/ShareBar';

const TERM_COLORS: Record<TimeTerm['factor'], ColorRole> = {
  flat: 'primary',
  climbing: 'warning',
  surface: 'success',
  endurance: 'danger',
};

export interface BreakdownProps {
  inputs: ExplanationInputs;
  /** Undefined for a frozen prediction, which no edit changes. */
  onEdit: ((kind: NumberTarget['kind']) => void) | undefined;
}

function getSpeedNumberKind(fitness: FitnessSummary): FitnessNumberKind {
  if (fitness.sport === 'run') return 'thresholdPace';
  return fitness.power60mW === undefined ? 'power20m' : 'power60m';
}

/** Every term of the middle time, then what makes the range and the conservative time. */
export function TimeBreakdown({ inputs, onEdit }: BreakdownProps): ReactElement {
  const { fitness, prediction, unitSystem } = inputs;
  const terms = listTimeTerms(inputs);
  const margin = explainRangeMargin(prediction);
  return (
    <>
      <SectionHeader title={`How we got ${formatDuration(prediction.midSec)}`} />
      <YStack paddingHorizontal="gutter" paddingBottom="md">
        <ShareBar
          shares={terms.map(({ factor, seconds }) => ({ weight: seconds, color: TERM_COLORS[factor] }))}
          summary={terms.map(({ label, valueText }) => `${label} ${valueText}`).join(', ')}
        />
      </YStack>
      {terms.map(({ factor, label, detail, seconds, valueText }) => (
        <ListRow
          key={factor}
          leading={<LegendDot backgroundColor={seconds > 0 ? TERM_COLORS[factor] : 'divider'} />}
          title={label}
          caption={detail}
          value={valueText}
          actionIcon="edit-2"
          onPress={onEdit && factor === 'flat' ? () => onEdit(getSpeedNumberKind(fitness)) : undefined}
        />
      ))}
      {fitness.sport === 'ride' && (
        <ListRow
          title={getNumberLabel('mass', 'ride')}
          caption="With your power, it sets your speed"
          value={formatMass(fitness.massKg, unitSystem)}
          actionIcon="edit-2"
          onPress={onEdit && (() => onEdit('mass'))}
        />
      )}
      <ListRow title="Range" caption={margin.detail} value={margin.valueText} />
      <ListRow
        title="On a hard day"
        caption="The range is optimistic, most of all on climbs. Plan food, kit and cutoffs around this time."
        value={formatHoursAndMinutes(prediction.conservativeSec)}
      />
    </>
  );
}
