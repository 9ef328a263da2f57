import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { Text } from './Text';

interface FigureProps {
  value: string;
  /** Small text after the value, such as "km" or "of 32 km". */
  unit: string | undefined;
  variant?: 'numeral' | 'subtitle';
  color?: ColorRole;
}

export function Figure({ value, unit, variant = 'numeral', color }: FigureProps): ReactElement {
  return (
    <XStack alignItems="baseline" flexWrap="wrap" columnGap="xs">
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text variant="caption" color="text-secondary">
          {unit}
        </Text>
      )}
    </XStack>
  );
}
