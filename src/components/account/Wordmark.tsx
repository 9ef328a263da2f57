import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { XStack } from 'tamagui';

import { Text } from '../ui/Text';

const LOGO_SIZE = 60;
/** The image has a transparent border, which the splash screen needs. */
const LOGO_MARGIN = -14;

/** The logo is lime and white, so it belongs on navy. */
export function Wordmark(): ReactElement {
  return (
    <XStack alignItems="center" gap="sm">
      <Image
        source={require('../../../assets/splash-icon.png')}
        style={{ width: LOGO_SIZE, height: LOGO_SIZE, margin: LOGO_MARGIN }}
        aria-hidden
      />
      <Text variant="subtitle">Startworthy</Text>
    </XStack>
  );
}
