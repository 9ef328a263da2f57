import { palettes, toneColors } from './palettes';

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex, secondHex) {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textRoles = ['text', 'text-secondary', 'accent', 'success', 'warning', 'danger'];
const textPairs = [
  ...textRoles.flatMap((role) => ['background', 'surface', 'inset'].map((background) => [role, background])),
  ...Object.values(toneColors).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
    ['text-secondary', background],
  ]),
  ['on-primary', 'primary'],
  ['on-primary', 'danger'],
];

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  it('gives all text a contrast of 4.5', () => {
    const failingPairs = textPairs.filter(([text, fill]) => getContrastRatio(palette[text], palette[fill]) < 4.5);

    expect(failingPairs).toEqual([]);
  });

  it('gives input borders a contrast of 3', () => {
    expect(getContrastRatio(palette['input-border'], palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
