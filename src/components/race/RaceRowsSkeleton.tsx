import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const TITLE_WIDTHS = ['55%', '75%', '45%', '65%', '60%'] as const;

export function RaceRowsSkeleton({ label }: { label: string }): ReactElement {
  return (
    <Skeleton label={label}>
      {TITLE_WIDTHS.map((width) => (
        <XStack
          key={width}
          paddingHorizontal="gutter"
          paddingVertical="lg"
          gap="lg"
          alignItems="center"
          borderTopWidth={1}
          borderColor="divider"
        >
          <SkeletonBlock width={46} height={46} borderRadius="full" />
          <YStack flex={1} gap="sm">
            <SkeletonBlock width={width} height={18} />
            <SkeletonBlock width="90%" height={12} />
            <SkeletonBlock width="35%" height={12} />
          </YStack>
        </XStack>
      ))}
    </Skeleton>
  );
}
