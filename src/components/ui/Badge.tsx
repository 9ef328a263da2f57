import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { type Tone, toneColors } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  return (
    <XStack
      alignItems="center"
      gap="xs"
      paddingHorizontal="sm"
      paddingVertical={3}
      borderRadius="full"
      backgroundColor={background}
    >
      {icon && <Icon name={icon} color={foreground} size={12} />}
      <Text variant="smallStrong" color={foreground}>
        {label}
      </Text>
    </XStack>
  );
}
