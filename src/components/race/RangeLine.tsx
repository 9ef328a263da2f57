import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Badge, type BadgeProps } from '../ui/Badge';
import { Text } from '../ui/Text';

interface RangeLineProps {
  /** The predicted range, or why there is none. */
  text: string;
  hasRange: boolean;
  badges: BadgeProps[];
}

/** The last line of a race row. */
export function RangeLine({ text, hasRange, badges }: RangeLineProps): ReactElement {
  return (
    <XStack flexWrap="wrap" alignItems="center" gap="xs">
      <Text variant={hasRange ? 'captionStrong' : 'caption'} color={hasRange ? 'text' : 'text-secondary'} flexGrow={1}>
        {text}
      </Text>
      <XStack flexShrink={1} flexWrap="wrap" gap="xs">
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </XStack>
    </XStack>
  );
}
