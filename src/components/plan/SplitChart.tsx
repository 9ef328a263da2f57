import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Sport } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import type { RaceTarget } from '../../lib/plan/raceTarget';
import { formatPaceOrSpeed } from '../../lib/units/pace';
import { Text } from '../ui/Text';

const EVEN_BAR_HEIGHT = 40;
/** The thirds differ by 1.5% at most, which would be invisible to scale. */
const NEGATIVE_BAR_STEP = 14;

/** One bar per third, taller where the pace is faster. */
export function SplitChart({ sport, target }: { sport: Sport; target: RaceTarget }): ReactElement {
  const unitSystem = useUnitSystem();
  const step = target.strategy === 'negative' ? NEGATIVE_BAR_STEP : 0;
  const paces = target.splits.map(({ distanceKm, unroundedSec }) =>
    formatPaceOrSpeed({ sport, distanceKm }, unroundedSec, unitSystem),
  );
  return (
    <XStack accessible role="img" aria-label={`By third: ${paces.join(', ')}`} gap="xs">
      {paces.map((pace, index) => {
        const height = EVEN_BAR_HEIGHT + (index - 1) * step;
        return (
          <YStack key={index} flex={1} paddingTop={EVEN_BAR_HEIGHT + NEGATIVE_BAR_STEP - height} gap="xs">
            <Text variant="captionStrong" textAlign="center">
              {pace}
            </Text>
            <YStack height={height} borderTopWidth={3} borderColor="accent" backgroundColor="accent-tint" />
          </YStack>
        );
      })}
    </XStack>
  );
}
