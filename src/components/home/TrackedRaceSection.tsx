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
        <CompactRow key={view.race.id} view={view} />
      ))}
      <PlanSummaryRow />
      <Divider />
    </>
  );
}

/** React Compiler caches an element per component, not per `map` callback, so this keeps unchanged rows from rendering. */
function CompactRow({ view }: { view: TrackedRaceView }): ReactElement {
  return <TrackedRaceRow view={view} isCompact />;
}
