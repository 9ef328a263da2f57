const light = {
  background: '#fbfbfa',
  surface: '#ffffff',
  inset: '#f2f4f7',
  divider: '#e4e6ea',
  'input-border': '#7f8998',
  text: '#16233b',
  'text-secondary': '#55606f',
  primary: '#16233b',
  'on-primary': '#ffffff',
  accent: '#1f5fe0',
  'accent-tint': '#e6edfb',
  success: '#047857',
  'success-tint': '#e1f2ec',
  warning: '#9a5700',
  'warning-tint': '#fcf0dc',
  danger: '#c0281a',
  'danger-tint': '#fceae8',
  scrim: '#0b122099',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  background: '#0b1220',
  surface: '#141d2f',
  inset: '#1c273b',
  divider: '#26324a',
  'input-border': '#7f8998',
  text: '#e8edf5',
  'text-secondary': '#a9b4c4',
  primary: '#8fb0ff',
  'on-primary': '#0b1220',
  accent: '#8fb0ff',
  'accent-tint': '#1d2c4d',
  success: '#34d399',
  'success-tint': '#11332f',
  warning: '#fbbf4d',
  'warning-tint': '#382d17',
  danger: '#f88a80',
  'danger-tint': '#3b1f25',
  scrim: '#000000b3',
};

/** Inside the navy summary card the same roles resolve to lime and white, so any component can be placed on it. */
function createSummaryPalette(navy: string): Palette {
  return {
    ...dark,
    background: navy,
    surface: navy,
    inset: '#2c3b58',
    divider: '#3a4965',
    text: '#ffffff',
    'text-secondary': '#b9c3d4',
    primary: '#c8f169',
    'on-primary': '#16233b',
    accent: '#c8f169',
    'accent-tint': '#2c3b58',
  };
}

/** Out-of-date content loses its colour but keeps its contrast. */
function createGreyedPalette(palette: Palette): Palette {
  const grey = palette['text-secondary'];
  return {
    ...palette,
    background: palette.inset,
    text: grey,
    accent: grey,
    success: grey,
    warning: grey,
    danger: grey,
    'accent-tint': palette.inset,
    'success-tint': palette.inset,
    'warning-tint': palette.inset,
    'danger-tint': palette.inset,
  };
}

export const palettes = {
  light,
  dark,
  light_summary: createSummaryPalette('#16233b'),
  dark_summary: createSummaryPalette('#1b2c4e'),
  light_greyed: createGreyedPalette(light),
  dark_greyed: createGreyedPalette(dark),
} satisfies Record<string, Palette>;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'text-secondary', background: 'inset' },
  accent: { foreground: 'accent', background: 'accent-tint' },
  success: { foreground: 'success', background: 'success-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
};
