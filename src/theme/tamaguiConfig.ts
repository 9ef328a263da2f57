import { createAnimations } from '@tamagui/animations-reanimated';
import { createFont, createTamagui, type GenericFont } from 'tamagui';

import { type Palette, palettes } from './palettes';
import { ANIMATION_DURATION_MS, fontFamilies, radius, size, space, textStyles } from './tokens';

function createFontFamily(family: string): GenericFont {
  return createFont({ family, size: { base: textStyles.body.fontSize } });
}

// Tamagui's Text reads its default colour from the key `color`.
const themes = Object.fromEntries(
  Object.entries(palettes).map(([name, palette]) => [name, { ...palette, color: palette.text }]),
) as Record<keyof typeof palettes, Palette & { color: string }>;

export const tamaguiConfig = createTamagui({
  animations: createAnimations({ quick: { type: 'timing', duration: ANIMATION_DURATION_MS } }),
  fonts: {
    heading: createFontFamily(fontFamilies.heading),
    body: createFontFamily(fontFamilies.body),
    strong: createFontFamily(fontFamilies.strong),
  },
  themes,
  tokens: { space, radius, size: { ...space, ...size }, zIndex: {}, color: {} },
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', defaultFont: 'body', disableSSR: true },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads the tokens' types by interface merging.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
