export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { xs: 4, sm: 8, md: 12, lg: 16, full: 999 } as const;

export const size = { touch: 44, control: 48, tabBar: 62 } as const;

export const fontFamilies = {
  heading: 'Oswald_600SemiBold',
  body: 'Archivo_400Regular',
  strong: 'Archivo_600SemiBold',
} as const;

interface TextStyleToken {
  font: keyof typeof fontFamilies;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

/** Oswald needs a line height of at least 1.35, or Android clips it. */
export const textStyles = {
  title: { font: 'heading', fontSize: 32, lineHeight: 44 },
  numeral: { font: 'heading', fontSize: 24, lineHeight: 33 },
  subtitle: { font: 'heading', fontSize: 21, lineHeight: 29 },
  heading: { font: 'heading', fontSize: 17, lineHeight: 24 },
  overline: { font: 'heading', fontSize: 11, lineHeight: 15, letterSpacing: 1.5, textTransform: 'uppercase' },
  body: { font: 'body', fontSize: 15, lineHeight: 21 },
  bodyStrong: { font: 'strong', fontSize: 15, lineHeight: 21 },
  caption: { font: 'body', fontSize: 13, lineHeight: 18 },
  captionStrong: { font: 'strong', fontSize: 13, lineHeight: 18 },
  label: { font: 'body', fontSize: 11, lineHeight: 15, letterSpacing: 0.8, textTransform: 'uppercase' },
  small: { font: 'body', fontSize: 11, lineHeight: 15 },
  smallStrong: { font: 'strong', fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof textStyles;

/** The largest system text scale that headings and numerals follow. They start large, and would overflow beyond it. */
export const MAX_HEADING_FONT_SCALE = 1.3;

export const ANIMATION_DURATION_MS = 220;
