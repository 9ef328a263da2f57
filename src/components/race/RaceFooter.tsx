import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import type { RaceActions } from '../../hooks/race/useRaceActions';
import { useHasJustChanged } from '../../hooks/ui/useHasJustChanged';
import type { TrackedRace } from '../../lib/records';
import { size } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface RaceFooterProps {
  /** Undefined unless the race is active. */
  trackedRace: TrackedRace | undefined;
  actions: RaceActions;
}

export function RaceFooter({ trackedRace, actions }: RaceFooterProps): ReactElement {
  const status = trackedRace?.status;
  // Register takes the place of Track, so the second tap of a double tap must not reach it.
  const hasJustChanged = useHasJustChanged(status);
  return (
    <XStack gap="md">
      {status === undefined && <Button label="Track" flex={1} onPress={actions.track} />}
      {status === 'interested' && (
        <Button label="Register" flex={1} isDisabled={hasJustChanged} onPress={actions.register} />
      )}
      {status === 'registered' && <CompletedStep label="Registered" />}
      {trackedRace?.isGoal ? (
        <CompletedStep label="Your goal" />
      ) : (
        <Button label="Set as goal" variant="soft" flex={1} onPress={actions.setGoal} />
      )}
    </XStack>
  );
}

function CompletedStep({ label }: { label: string }): ReactElement {
  return (
    <XStack
      flex={1}
      minHeight={size.control}
      alignItems="center"
      justifyContent="center"
      gap="xs"
      borderRadius="md"
      backgroundColor="success-tint"
    >
      <Icon name="check" color="success" size={18} />
      <Text variant="bodyStrong" color="success">
        {label}
      </Text>
    </XStack>
  );
}
