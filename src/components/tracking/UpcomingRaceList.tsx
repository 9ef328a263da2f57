import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { openSearch } from '../../actions/navigation';
import { useActiveRaces, useNeedsRaceChoice } from '../../hooks/tracking/useTrackedRaces';
import {
  hasCatalogChange,
  isUpcoming,
  shouldPromptForResult,
  type TrackedRaceView,
} from '../../lib/tracking/trackedRaceView';
import { ActiveRacePrompt } from '../billing/ActiveRacePrompt';
import { PlanSummaryRow } from '../plan/PlanSummaryRow';
import { CatalogChangeBanner } from '../race/CatalogChangeBanner';
import { LogResultButton } from '../results/ResultPrompt';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { SeasonOverview } from './SeasonOverview';
import { TrackedRaceCount } from './TrackedRaceCount';
import { TrackedRaceRow } from './TrackedRaceRow';
import { RecyclingList } from '../ui/RecyclingList';

interface UpcomingRaceListProps {
  onLogResult: (view: TrackedRaceView) => void;
}

export function UpcomingRaceList({ onLogResult }: UpcomingRaceListProps): ReactElement {
  const views = useActiveRaces();
  const needsChoice = useNeedsRaceChoice();
  const hasHeaderCard = needsChoice || views.some(isUpcoming);
  const renderItem = ({ item }: { item: TrackedRaceView }): ReactElement => (
    <UpcomingRace view={item} onLogResult={onLogResult} />
  );
  return (
    <RecyclingList
      data={views}
      keyExtractor={(view) => view.race.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <YStack paddingHorizontal="gutter" paddingBottom={hasHeaderCard ? 'lg' : 0} gap="lg">
            <ActiveRacePrompt />
            <SeasonOverview views={views} />
          </YStack>
          <PlanSummaryRow />
          <Divider between="sections" />
          {views.length > 0 && (
            <SectionHeader title="By date">
              <TrackedRaceCount />
            </SectionHeader>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="flag"
          title="Nothing coming up"
          message="Track a race and it appears here, with a finish time predicted from your numbers."
          action={{ label: 'Find a race', onPress: openSearch }}
        />
      }
      ListFooterComponent={views.length > 0 ? <FindRaceFooter /> : null}
    />
  );
}

function UpcomingRace({ view, onLogResult }: UpcomingRaceListProps & { view: TrackedRaceView }): ReactElement {
  const canLogResult = shouldPromptForResult(view);

  return (
    <>
      <TrackedRaceRow view={view} />
      {(canLogResult || hasCatalogChange(view)) && (
        <YStack paddingHorizontal="gutter" paddingBottom="lg" gap="sm">
          <CatalogChangeBanner view={view} />
          {canLogResult && <LogResultButton view={view} onLogResult={onLogResult} />}
        </YStack>
      )}
    </>
  );
}

function FindRaceFooter(): ReactElement {
  return (
    <>
      <Divider />
      <YStack padding="md">
        <Button label="Find another race" icon="search" variant="ghost" onPress={openSearch} />
      </YStack>
    </>
  );
}
