import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { runTrackingAction } from '../../actions/runTrackingAction';
import { useTrackedRaces } from '../../hooks/tracking/useTrackedRaces';
import { findRoleView } from '../../lib/plan/seasonSchedule';
import { isUpcoming } from '../../lib/tracking/trackedRaceView';
import { setRaceRole } from '../../store/trackingActions';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { BlockGuide } from './BlockGuide';
import { RaceChoiceRow } from './RaceChoiceRow';

/** Asks for a peak race, or for a race to track when there is none to choose from. */
export function PeakPrompt(): ReactElement {
  const views = useTrackedRaces();
  const candidates = views.filter(isUpcoming);
  const hasEarlierPeak = findRoleView(views, 'peak') !== undefined;

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title="No races to plan for yet"
        message="Track a race, and we’ll date your build, taper and recovery around it."
        action={{ label: 'Find a race', onPress: () => router.dismissTo('/search') }}
      />
    );
  }
  return (
    <YStack>
      <EmptyState
        icon="flag"
        title={hasEarlierPeak ? 'Choose your next peak race' : 'Choose your peak race'}
        message="Pick the one that matters most. We’ll date your build, taper and recovery around it."
      />
      <YStack role="radiogroup" aria-label="Peak race">
        {candidates.map((view) => (
          <RaceChoiceRow
            key={view.race.id}
            role="radio"
            view={view}
            isChecked={false}
            onPress={() => runTrackingAction(() => setRaceRole(view.race.id, 'peak'), 'Set as your peak race')}
          />
        ))}
      </YStack>
      <Divider between="sections" />
      <BlockGuide />
    </YStack>
  );
}
