import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { type Tone, toneColors } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  return (
    <YStack
      width={size}
      height={size}
      borderRadius={size * 0.28}
      backgroundColor={background}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={icon} color={foreground} size={size * 0.46} />
    </YStack>
  );
}
