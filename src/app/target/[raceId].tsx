import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TargetScreen } from '../../components/plan/TargetScreen';
import { BackBar } from '../../components/ui/BackBar';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useTrackedRace } from '../../hooks/tracking/useTrackedRaces';

export default function TargetRoute(): ReactElement {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  const view = useTrackedRace(raceId);
  if (view?.isActive || view?.result) return <TargetScreen view={view} />;

  return (
    <Screen header={<BackBar />}>
      <ScreenHeader overline="Pacing" title="Race-day target" isBelowBackBar />
      <EmptyState
        icon="crosshair"
        title="Track this race first"
        message="Once it’s one of your races, you can set a target time and see your splits."
        action={{
          label: 'Open the race',
          onPress: () => router.dismissTo({ pathname: '/race/[raceId]', params: { raceId } }),
        }}
      />
    </Screen>
  );
}
