import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RaceDetailScreen } from '../../components/race/RaceDetailScreen';
import { RaceUnavailable } from '../../components/race/RaceUnavailable';
import { BackBar } from '../../components/ui/BackBar';
import { Screen } from '../../components/ui/Screen';
import { useRaceDetail } from '../../hooks/race/useRaceDetail';

export default function RaceRoute(): ReactElement {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  const { race, error, retry } = useRaceDetail(raceId);
  if (race) return <RaceDetailScreen catalogRace={race} />;

  return (
    <Screen header={<BackBar />}>
      <RaceUnavailable error={error} onRetry={retry} />
    </Screen>
  );
}
