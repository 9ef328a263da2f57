import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTier } from '../../hooks/billing/useTier';
import { useToday } from '../../hooks/core/useToday';
import { useTrackedRaces } from '../../hooks/tracking/useTrackedRaces';
import { describeToday } from '../../lib/plan/describeSchedule';
import { buildChosenSchedule } from '../../lib/plan/seasonSchedule';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ENTRY_APPEARANCE } from './entryAppearance';

function openPlan(): void {
  router.navigate('/plan');
}

/** The current block of the season plan, or an invitation to it. */
export function PlanSummaryRow(): ReactElement {
  const today = useToday();
  const isLocked = useTier() === 'free';
  const schedule = buildChosenSchedule(useTrackedRaces(), today);

  if (isLocked || schedule === undefined) {
    return (
      <ListRow
        title="Season plan"
        caption={isLocked ? 'Build, taper and recovery' : 'Choose a peak race to get your dates'}
        leading={<IconTile icon="calendar" />}
        trailing={isLocked && <Badge label="Season" icon="lock" />}
        actionIcon="chevron-right"
        onPress={openPlan}
      />
    );
  }

  const { title, caption } = describeToday(schedule, today);
  const { icon, tone } = ENTRY_APPEARANCE[schedule.currentEntry.kind];
  return (
    <ListRow
      title={title}
      caption={caption}
      leading={<IconTile icon={icon} tone={tone} />}
      actionIcon="chevron-right"
      accessibilityLabel={`Season plan, ${title}, ${caption}`}
      onPress={openPlan}
    />
  );
}
