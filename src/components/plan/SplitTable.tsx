import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { Sport } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import type { Split } from '../../lib/plan/splits';
import { formatDuration } from '../../lib/units/duration';
import { formatPaceOrSpeed } from '../../lib/units/pace';
import { formatDistance } from '../../lib/units/quantity';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const THIRD_NAMES = ['First', 'Middle', 'Last'];

/** Each third's time and pace, and the time on the clock at its end. */
export function SplitTable({ sport, splits }: { sport: Sport; splits: Split[] }): ReactElement {
  const unitSystem = useUnitSystem();
  return (
    <YStack>
      {splits.map(({ distanceKm, durationSec, unroundedSec, endKm, elapsedSec }, index) => (
        <ListRow
          key={endKm}
          title={`${THIRD_NAMES[index]} third`}
          titleVariant="heading"
          caption={`${formatDuration(durationSec)} at ${formatPaceOrSpeed({ sport, distanceKm }, unroundedSec, unitSystem)}`}
          trailing={
            <YStack alignItems="flex-end">
              <Text variant="heading">{formatDuration(elapsedSec)}</Text>
              <Text variant="caption" color="text-secondary">
                at {formatDistance(endKm, unitSystem)}
              </Text>
            </YStack>
          }
        />
      ))}
    </YStack>
  );
}
