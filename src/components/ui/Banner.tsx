import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Action } from '../../actions/feedback';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { type Tone, toneColors } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  actions?: Action[];
}

/** A tinted note: a prompt, a warning, or with the danger tone an error that screen readers announce. */
export function Banner({ icon, tone = 'accent', title, message, actions = [] }: BannerProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <XStack
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      padding="md"
      paddingBottom={actions.length > 0 ? 0 : 'md'}
      gap="md"
      borderRadius="md"
      backgroundColor={background}
    >
      <Icon name={icon} color={foreground} size={18} />
      <YStack flex={1}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        <XStack columnGap="xl" flexWrap="wrap">
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} aria-label={label} onPress={() => onPress()} style={{ marginTop: -space.xs }}>
              <Text variant="captionStrong" color={tone === 'neutral' ? 'accent' : foreground}>
                {label}
              </Text>
            </Touchable>
          ))}
        </XStack>
      </YStack>
    </XStack>
  );
}
