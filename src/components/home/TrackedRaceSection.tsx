import type { ReactElement } from 'react';

import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { PlanSummaryRow } from '../plan/PlanSummaryRow';
import { TrackedRaceCount } from '../tracking/TrackedRaceCount';
import { TrackedRaceRow } from '../tracking/TrackedRaceRow';
import { Divider } from '../ui/Divider';
import { SectionHeader } from '../ui/SectionHeader';

export function TrackedRaceSection({ views }: { views: TrackedRaceView[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Your races">
        <TrackedRaceCount />
      </SectionHeader>
      {views.map((view) => (
        <TrackedRaceRow key={view.race.id} view={view} isCompact />
      ))}
      <PlanSummaryRow />
      <Divider />
    </>
  );
}
