import { useThemeName } from 'tamagui';

import { type Palette, palettes } from './palettes';

/** Returns the colour values of the surrounding theme, for SVG and native props that cannot take a role name. */
export function usePalette(): Palette {
  return palettes[useThemeName() as keyof typeof palettes];
}
