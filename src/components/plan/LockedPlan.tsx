import type { ReactElement } from 'react';

import { useAthlete } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { useTrackedRaces } from '../../hooks/tracking/useTrackedRaces';
import { buildExampleSchedule, buildPreviewSchedule, EXAMPLE_WEEK_COUNT } from '../../lib/plan/seasonSchedule';
import { LockedPreview } from '../billing/LockedPreview';
import { PlanEntryList } from './PlanEntryList';
import { PlanTimeline } from './PlanTimeline';

export function LockedPlan(): ReactElement {
  const today = useToday();
  const { sport } = useAthlete();
  const ownSchedule = buildPreviewSchedule(useTrackedRaces(), today);
  const entries = (ownSchedule ?? buildExampleSchedule(sport, today))?.entries ?? [];
  const subject = ownSchedule
    ? `your season with ${ownSchedule.peakRace.name} as its peak`
    : `an example for a race in ${EXAMPLE_WEEK_COUNT} weeks`;
  return (
    <LockedPreview
      reason="plan"
      title="Know when to build and taper"
      message={`This is ${subject}. Season lets you choose your peak and focus races, and keeps the dates up to date.`}
    >
      <PlanTimeline entries={entries} />
      <PlanEntryList entries={entries} />
    </LockedPreview>
  );
}
