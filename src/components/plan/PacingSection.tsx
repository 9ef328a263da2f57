import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { runTrackingAction } from '../../actions/runTrackingAction';
import type { SplitStrategy } from '../../api/schema.generated';
import type { RaceTarget } from '../../lib/plan/raceTarget';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { setRaceTarget } from '../../store/trackingActions';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { SplitChart } from './SplitChart';
import { SplitTable } from './SplitTable';

const HILLY_GAIN_M_PER_KM = 15;

const STRATEGY_OPTIONS = [
  { value: 'even', label: 'Even splits' },
  { value: 'negative', label: 'Negative splits' },
] as const;

const STRATEGY_CAPTIONS: Record<SplitStrategy, string> = {
  even: 'Hold one pace throughout',
  negative: 'Start easier, finish faster',
};

export function PacingSection({ view, target }: { view: TrackedRaceView; target: RaceTarget }): ReactElement {
  const { race, isActive } = view;
  return (
    <>
      <SectionHeader title="Pacing">
        <Text variant="caption" color="text-secondary">
          {STRATEGY_CAPTIONS[target.strategy]}
        </Text>
      </SectionHeader>
      <YStack paddingHorizontal="gutter" paddingBottom="lg" gap="md">
        {isActive && (
          <SegmentedControl
            label="Pacing"
            options={STRATEGY_OPTIONS}
            value={target.strategy}
            onChange={(splitStrategy) => runTrackingAction(() => setRaceTarget(race.id, { splitStrategy }))}
          />
        )}
        <SplitChart sport={race.sport} target={target} />
      </YStack>
      <SplitTable sport={race.sport} splits={target.splits} />
      <Divider />
      {isActive && race.gainM / race.distanceKm >= HILLY_GAIN_M_PER_KM && (
        <YStack paddingHorizontal="gutter" paddingTop="lg">
          <Banner
            icon="trending-up"
            tone="neutral"
            message="Splits go by distance. This course climbs, so expect to lose time uphill and win some back downhill."
          />
        </YStack>
      )}
    </>
  );
}
