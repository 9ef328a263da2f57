import type { ReactElement } from 'react';

import { useTrackRecord } from '../../hooks/results/useTrackRecord';
import { useActiveRaces, useCompletedRaces } from '../../hooks/tracking/useTrackedRaces';
import { listRecentFinishes, MAX_RECENT_FINISH_COUNT } from '../../lib/results/recentFinishes';
import { formatCount } from '../../lib/units/decimal';
import { LockedPreview } from '../billing/LockedPreview';
import { HitRateCard } from './HitRateCard';

/** The athlete's own finishes and upcoming ranges on the chart, with the hit rate concealed. */
export function LockedTrackRecord(): ReactElement {
  const { scoredCount } = useTrackRecord();
  const finishes = listRecentFinishes(useCompletedRaces()).reverse();
  const upcomingRanges = useActiveRaces().flatMap(({ race, prediction }) =>
    prediction && !race.isCancelled ? { race, range: prediction } : [],
  );
  const entries = [...finishes, ...upcomingRanges].slice(0, MAX_RECENT_FINISH_COUNT);
  const caption = scoredCount > 0 ? `From ${formatCount(scoredCount, 'race')} so far` : 'Starts with your first finish';
  return (
    <LockedPreview
      reason="trackRecord"
      title="Know how far to trust your range"
      message="See how often you finish inside your predicted range, and whether you tend to be faster or slower."
    >
      {entries.length > 0 ? <HitRateCard hitRate="••%" caption={caption} entries={entries} /> : undefined}
    </LockedPreview>
  );
}
