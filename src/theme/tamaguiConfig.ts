import { createAnimations } from '@tamagui/animations-reanimated';
import { createFont, createTamagui, type GenericFont } from 'tamagui';

import { palettes } from './palettes';
import { ANIMATION_DURATION_MS, fontFamilies, radius, size, space, textStyles } from './tokens';

function createFontFamily(family: string): GenericFont {
  return createFont({ family, size: { base: textStyles.body.fontSize } });
}

export const tamaguiConfig = createTamagui({
  animations: createAnimations({ quick: { type: 'timing', duration: ANIMATION_DURATION_MS } }),
  fonts: {
    heading: createFontFamily(fontFamilies.heading),
    body: createFontFamily(fontFamilies.body),
    strong: createFontFamily(fontFamilies.strong),
  },
  themes: {
    // Tamagui's Text reads its default colour from the key `color`.
    light: { ...palettes.light, color: palettes.light.text },
    dark: { ...palettes.dark, color: palettes.dark.text },
    light_summary: { ...palettes.light_summary, color: palettes.light_summary.text },
    dark_summary: { ...palettes.dark_summary, color: palettes.dark_summary.text },
  },
  tokens: { space, radius, size: { ...space, ...size }, zIndex: {}, color: {} },
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', defaultFont: 'body', disableSSR: true },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads the tokens' types by interface merging.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
