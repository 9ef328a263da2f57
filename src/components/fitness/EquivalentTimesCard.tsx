import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { listEquivalentTimes, STANDARD_RUN_DISTANCES } from '../../lib/fitness/equivalentTimes';
import { formatDuration } from '../../lib/units/duration';
import { formatPaceWithUnit } from '../../lib/units/pace';
import { SummaryCard } from '../ui/Card';
import { Text } from '../ui/Text';

/** Flat times from 5 km to the marathon. Without a pace it shows dashes, so that the layout holds while typing. */
export function EquivalentTimesCard({ paceSecPerKm }: { paceSecPerKm: number | undefined }): ReactElement {
  const unitSystem = useUnitSystem();
  const times = paceSecPerKm === undefined ? [] : listEquivalentTimes(paceSecPerKm);
  return (
    <SummaryCard>
      <Text variant="overline" color="accent">
        Your times on a flat road
      </Text>
      <XStack flexWrap="wrap" rowGap="md">
        {STANDARD_RUN_DISTANCES.map(({ label, distanceKm }, index) => {
          const flatSec = times[index]?.flatSec;
          return (
            <YStack key={label} accessible width="50%">
              <Text variant="label" color="text-secondary">
                {label}
              </Text>
              <XStack alignItems="baseline" flexWrap="wrap" columnGap="sm">
                <Text variant="numeral">{flatSec === undefined ? '–:––' : formatDuration(flatSec)}</Text>
                {flatSec !== undefined && (
                  <Text variant="small" color="text-secondary">
                    {formatPaceWithUnit(flatSec / distanceKm, unitSystem)}
                  </Text>
                )}
              </XStack>
            </YStack>
          );
        })}
      </XStack>
    </SummaryCard>
  );
}
