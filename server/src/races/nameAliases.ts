/** Each group lists the spellings of one name, in lower case and without accents. */
const ALIAS_GROUPS = [
  ['new york', 'nyc', 'ny'],
  ['los angeles', 'la'],
  ['san francisco', 'sf'],
  ['philadelphia', 'philly'],
  ['antwerp', 'antwerpen', 'anvers'],
  ['athens', 'athina'],
  ['bangalore', 'bengaluru'],
  ['brussels', 'bruxelles', 'brussel'],
  ['cologne', 'koln', 'koeln'],
  ['copenhagen', 'kobenhavn'],
  ['florence', 'firenze'],
  ['geneva', 'geneve', 'genf'],
  ['gothenburg', 'goteborg'],
  ['hague', 'haag'],
  ['lisbon', 'lisboa'],
  ['majorca', 'mallorca'],
  ['marrakesh', 'marrakech'],
  ['milan', 'milano'],
  ['munich', 'munchen', 'muenchen'],
  ['naples', 'napoli'],
  ['prague', 'praha'],
  ['rome', 'roma'],
  ['seville', 'sevilla'],
  ['snowdonia', 'eryri'],
  ['turin', 'torino'],
  ['venice', 'venezia'],
  ['vienna', 'wien'],
  ['warsaw', 'warszawa'],
  ['zurich', 'zuerich'],
  ['saint', 'st', 'sankt'],
  ['mount', 'mt'],
  ['granfondo', 'gran fondo'],
  ['ultra trail du mont blanc', 'utmb'],
];

// Shorter words are the start of too many names.
const MIN_PREFIX_LENGTH = 5;

/** The other spellings of the name that `word` is or, while it is being typed, starts. */
export function listAliases(word: string): string[] {
  const plainWord = word.normalize('NFD').replace(/\p{M}/gu, '');
  const isTyped = (alias: string): boolean =>
    plainWord.length < MIN_PREFIX_LENGTH ? alias === plainWord : alias.startsWith(plainWord);
  return ALIAS_GROUPS.filter((group) => group.some(isTyped)).flatMap((group) =>
    group.filter((alias) => !isTyped(alias)),
  );
}
