import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { YStack } from 'tamagui';

import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const WIDTH = 390;
const HEIGHT = 72;
const FAR_RIDGE = 'M0 40L38 22L70 34L118 12L168 42L214 30L262 46L330 28L390 44';
const NEAR_RIDGE = 'M0 64L52 56L92 61L150 44L186 52L240 26L268 34L316 6L352 26L390 18';
const CLOSING_PATH = `V${HEIGHT}H0Z`;

/** A decoration that stands on the footer of a Screen. */
export function HillSilhouette(): ReactElement {
  const palette = usePalette();
  return (
    <YStack marginBottom={-space.xl} aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={FAR_RIDGE + CLOSING_PATH} fill={palette.inset} opacity={0.45} />
        <Path d={NEAR_RIDGE + CLOSING_PATH} fill={palette.inset} />
        <Path d={NEAR_RIDGE} fill="none" stroke={palette.accent} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </YStack>
  );
}
