/** Letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'`‘’ʻʼʾʿ]/g;

/** Lower-case ASCII words separated by single spaces: "St. John’s" gives "st johns". */
export function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(/[^a-z0-9]/g, (character) => ASCII_SPELLINGS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim();
}
