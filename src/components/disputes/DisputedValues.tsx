import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { DisputedValue } from '../../api/schema.generated';
import { Text } from '../ui/Text';

export function DisputedValues({ values }: { values: DisputedValue[] }): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <YStack padding="md" gap="sm" borderRadius="md" backgroundColor="inset">
      {values.map(({ label, value }, index) => (
        <XStack key={index} flexWrap="wrap" justifyContent="space-between" columnGap="lg">
          <Text variant="caption" color="text-secondary" flexShrink={1}>
            {label}
          </Text>
          <Text variant="captionStrong" flexShrink={1}>
            {value}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
