import type { ReactElement } from 'react';
import { XStack, type XStackProps, YStack } from 'tamagui';

import { Text } from './Text';

interface ChipGroupProps extends Pick<XStackProps, 'columnGap' | 'children'> {
  title: string;
  /** Names the group for screen readers. */
  label: string;
  /** `group` when several chips can be selected. */
  role?: 'radiogroup' | 'group';
}

/** A form field whose choices are Chips. */
export function ChipGroup({ title, label, role = 'radiogroup', ...props }: ChipGroupProps): ReactElement {
  return (
    <YStack>
      <Text variant="captionStrong">{title}</Text>
      <XStack role={role} aria-label={label} flexWrap="wrap" columnGap="sm" {...props} />
    </YStack>
  );
}
