import type { ReactElement } from 'react';

import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { listTrackedRaceBadges } from '../tracking/listTrackedRaceBadges';
import { Badge } from '../ui/Badge';

/** The most important state of a tracked race. Renders nothing for a dropped one. */
export function TrackedRaceBadge({ view }: { view: TrackedRaceView }): ReactElement | null {
  const [badge] = listTrackedRaceBadges(view);
  return badge ? <Badge {...badge} /> : null;
}
