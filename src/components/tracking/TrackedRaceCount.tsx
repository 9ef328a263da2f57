import type { ReactElement } from 'react';

import { useTier } from '../../hooks/billing/useTier';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import { FREE_TRACKED_RACE_LIMIT } from '../../lib/tracking/trackingLimit';
import { Text } from '../ui/Text';

/** "1 of 2 tracked" on the free tier, "5 tracked" with Season. */
export function TrackedRaceCount(): ReactElement {
  const isFree = useTier() === 'free';
  const activeViews = useActiveRaces();
  const readOnlyCount = activeViews.filter((view) => view.isReadOnly).length;
  const editableCount = activeViews.length - readOnlyCount;
  return (
    <Text variant="label" color="text-secondary">
      {isFree ? `${editableCount} of ${FREE_TRACKED_RACE_LIMIT} tracked` : `${editableCount} tracked`}
      {readOnlyCount > 0 && ` · ${readOnlyCount} read-only`}
    </Text>
  );
}
