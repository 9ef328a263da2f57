import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { ColorRole } from '../../theme/palettes';
import { Text } from './Text';

interface RowTextProps {
  title: string;
  titleColor?: ColorRole;
  titleVariant?: 'bodyStrong' | 'heading';
  caption?: string;
}

/** The title and caption that fill the middle of a row. */
export function RowText({ title, titleColor, titleVariant = 'heading', caption }: RowTextProps): ReactElement {
  return (
    <YStack flex={1}>
      <Text variant={titleVariant} color={titleColor}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="text-secondary">
          {caption}
        </Text>
      )}
    </YStack>
  );
}
