import type { ReactElement } from 'react';

import { useCompletedRaces } from '../../hooks/tracking/useTrackedRaces';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { CompletedRaceRow } from '../results/CompletedRaceRow';
import { TrackRecordHeader } from '../results/TrackRecordHeader';
import { EmptyState } from '../ui/EmptyState';
import { RecyclingList } from '../ui/RecyclingList';

interface CompletedRaceListProps {
  onEditResult: (view: TrackedRaceView) => void;
  onShowUpcoming: () => void;
}

export function CompletedRaceList({ onEditResult, onShowUpcoming }: CompletedRaceListProps): ReactElement {
  const views = useCompletedRaces();
  const renderItem = ({ item }: { item: TrackedRaceView }): ReactElement => (
    <CompletedRaceRow view={item} onEditResult={onEditResult} />
  );
  return (
    <RecyclingList
      data={views}
      keyExtractor={(view) => view.race.id}
      renderItem={renderItem}
      ListHeaderComponent={<TrackRecordHeader />}
      ListEmptyComponent={
        <EmptyState
          icon="award"
          title="No results yet"
          message="After race day, log your finish and see where it landed against your predicted range."
          action={{ label: 'See upcoming races', onPress: onShowUpcoming }}
        />
      }
    />
  );
}
