import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { XStack, YStack } from 'tamagui';

import { openPaywall, type PaywallReason } from '../../actions/openPaywall';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const MAX_PREVIEW_HEIGHT = 380;
const FADE_HEIGHT = 72;

interface LockedPreviewProps {
  reason: PaywallReason;
  title: string;
  message: string;
  /** The feature in the athlete's own figures, at full width. It is cut off, inert and hidden from screen readers. */
  children?: ReactNode;
}

/** The top of a Season feature, fading into a card that opens the Paywall. */
export function LockedPreview({ reason, title, message, children }: LockedPreviewProps): ReactElement {
  return (
    <YStack paddingTop={children ? 0 : 'lg'} paddingBottom="lg">
      {children && (
        <View aria-hidden style={{ maxHeight: MAX_PREVIEW_HEIGHT, overflow: 'hidden', pointerEvents: 'none' }}>
          <YStack flexShrink={0} paddingBottom="xl">
            {children}
          </YStack>
          <BottomFade />
        </View>
      )}
      <Card marginHorizontal="gutter">
        <XStack gap="md" alignItems="center">
          <IconTile icon="lock" />
          <YStack flex={1}>
            <Text variant="overline" color="accent">
              Part of Season
            </Text>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
          </YStack>
        </XStack>
        <Text color="text-secondary">{message}</Text>
        <Button label="Unlock with Season" onPress={() => openPaywall(reason)} />
      </Card>
    </YStack>
  );
}

function BottomFade(): ReactElement {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <YStack position="absolute" left={0} right={0} bottom={0}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.9" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </YStack>
  );
}
