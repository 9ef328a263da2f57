import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useAthlete } from '../../hooks/useAthlete';
import { useSuggestedRaces } from '../../hooks/useSuggestedRaces';
import { RaceRow } from '../race/RaceRow';
import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const STEPS: { icon: IconName; title: string; caption: string }[] = [
  { icon: 'search', title: 'Find a race that fits', caption: 'Sorted by your fitness, not just the date' },
  { icon: 'target', title: 'Make it your goal', caption: 'Watch your readiness rise as you train' },
  { icon: 'flag', title: 'Race it and log the result', caption: 'See where you land in your range' },
];

/** A few races to start from or, when none can be fetched, how the app works. */
export function SuggestedRaces(): ReactElement {
  const { sport, homeCity } = useAthlete();
  const { rows, isLoading } = useSuggestedRaces(sport);
  if (isLoading) return <SuggestionSkeleton />;

  if (rows.length === 0) {
    return (
      <>
        <SectionHeader title="How it works" />
        {STEPS.map(({ icon, ...step }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...step} />
        ))}
      </>
    );
  }

  const title = rows.some((row) => row.prediction) ? 'Best fit for you' : 'Coming up';
  return (
    <>
      <SectionHeader title={homeCity ? `${title} near ${homeCity}` : title} />
      {rows.map((row) => (
        <RaceRow key={row.race.id} {...row} />
      ))}
      <Divider />
    </>
  );
}

function SuggestionSkeleton(): ReactElement {
  return (
    <Skeleton label="Finding races for you">
      <YStack paddingHorizontal="gutter" paddingTop="xl" gap="xxl">
        <SkeletonBlock width="55%" />
        {STEPS.map(({ icon }) => (
          <XStack key={icon} gap="lg" alignItems="center">
            <SkeletonBlock width={46} height={46} borderRadius="full" />
            <YStack flex={1} gap="sm">
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="85%" />
            </YStack>
          </XStack>
        ))}
      </YStack>
    </Skeleton>
  );
}
