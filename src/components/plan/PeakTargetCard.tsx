import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openTarget } from '../../actions/navigation';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { describeTarget, getRaceTarget } from '../../lib/plan/raceTarget';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDuration } from '../../lib/units/duration';
import { formatDistance } from '../../lib/units/quantity';
import { SummaryCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The target and its splits in brief. Opens the race-day target. */
export function PeakTargetCard({ view }: { view: TrackedRaceView }): ReactElement {
  const unitSystem = useUnitSystem();
  const target = getRaceTarget(view);
  const title = target ? formatDuration(target.targetSec) : 'Set a target';
  const caption = target ? describeTarget(view.race, target, unitSystem) : 'Add your numbers and we’ll suggest a time.';
  return (
    <Touchable aria-label={`Peak race target, ${title}, ${caption}`} onPress={() => openTarget(view.race.id)}>
      <SummaryCard>
        <YStack>
          <XStack alignItems="center" justifyContent="space-between">
            <Text variant="overline" color="accent">
              Race-day target
            </Text>
            <Icon name="edit-2" size={18} />
          </XStack>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="text-secondary">
            {caption}
          </Text>
        </YStack>
        {target && (
          <XStack paddingTop="md" gap="xs" flexWrap="wrap" borderTopWidth={1} borderColor="divider">
            {target.splits.map(({ endKm, elapsedSec }, index) => (
              <YStack key={endKm} flexGrow={1}>
                <Text variant="label" color="text-secondary">
                  {index === target.splits.length - 1 ? 'Finish' : formatDistance(endKm, unitSystem)}
                </Text>
                <Text variant="subtitle">{formatDuration(elapsedSec)}</Text>
              </YStack>
            ))}
          </XStack>
        )}
      </SummaryCard>
    </Touchable>
  );
}
