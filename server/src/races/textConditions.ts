import { and, between, or, sql, type SQL } from 'drizzle-orm';

import { listAliases } from './nameAliases.js';
import { races } from './tables.js';

const APOSTROPHE_PATTERN = /['’‘ʼ`´]/g;
// "%" and "_" count as word characters so that a search for them finds only names that contain them.
const TOKEN_PATTERN = /\d+\.\d+(?:k|mi)\b|[\p{L}\p{M}\p{N}%_]+/gu;
// Shorter tokens and tokens with digits are too similar to unrelated ones ("10k", "100k").
const FUZZY_TOKEN_PATTERN = /^[\p{L}\p{M}]{4,30}$/u;
const DISTANCE_TOKEN_PATTERN = /^(\d+(?:\.\d+)?)(k|mi)$/;
const YEAR_TOKEN_PATTERN = /^20\d\d$/;
const STOP_WORDS = new Set(['the', 'in', 'near', 'of', 'and', 'races']);

const KM_PER_MILE = 1.609344;
const DISTANCE_TOLERANCE = 0.02;
const DISTANCE_KM_BY_WORD = new Map([
  ['half', 21.0975],
  ['marathon', 42.195],
]);

/** Splits search text into lower-case tokens, with one token for each distance: "10 km" is "10k". */
export function splitIntoTokens(text: string): string[] {
  const tokens =
    text
      .toLowerCase()
      .replace(APOSTROPHE_PATTERN, '')
      .replace(/\bmarathons\b/g, 'marathon')
      .replace(/\b(half|1\/2)[\s-]*marathon\b/g, 'half')
      .replace(/(?<=\d) ?(k|kms?)\b/g, 'k')
      .replace(/(?<=\d) ?(mi|mile[sr]?)\b/g, 'mi')
      .match(TOKEN_PATTERN) ?? [];
  const keywords = tokens.filter((token) => !STOP_WORDS.has(token));
  return [...new Set(keywords.length > 0 ? keywords : tokens)];
}

function buildSubstringCondition(token: string): SQL {
  const pattern = `%${token.replace(/[%_]/g, '\\$&')}%`;
  return sql`${races.searchText} LIKE normalize_search_text(${pattern})`;
}

/** In PostgreSQL's regular expressions, `\m` and `\M` match the start and the end of a word. */
function buildPatternCondition(pattern: string): SQL {
  return sql`${races.searchText} ~ ${pattern}`;
}

function buildDistanceCondition(distanceKm: number): SQL {
  return between(races.distanceKm, distanceKm * (1 - DISTANCE_TOLERANCE), distanceKm * (1 + DISTANCE_TOLERANCE));
}

/** Matches the races whose name or city contains `token` or an alias of it, or whose distance or year it names. */
export function buildExactCondition(token: string): SQL | undefined {
  const [, amount, unit] = DISTANCE_TOKEN_PATTERN.exec(token) ?? [];
  if (amount !== undefined) {
    const distanceKm = Number(amount) * (unit === 'mi' ? KM_PER_MILE : 1);
    return or(buildDistanceCondition(distanceKm), buildPatternCondition(`\\m${amount} ?${unit}`));
  }

  const namedDistanceKm = DISTANCE_KM_BY_WORD.get(token);
  return or(
    buildSubstringCondition(token),
    namedDistanceKm === undefined ? undefined : buildDistanceCondition(namedDistanceKm),
    YEAR_TOKEN_PATTERN.test(token) ? between(races.date, `${token}-01-01`, `${token}-12-31`) : undefined,
    ...listAliases(token).map((alias) => buildPatternCondition(`\\m${alias.replaceAll(' ', '[ -]')}\\M`)),
  );
}

/** `token` with each pair of adjacent letters swapped. This typo changes too many trigrams to count as similar. */
function listTranspositions(token: string): string[] {
  const letters = [...token];
  return letters.slice(1).map((letter, index) => letters.toSpliced(index, 2, letter, letters[index] ?? '').join(''));
}

/** Also matches typos. The `<%` operator takes its threshold from `pg_trgm.word_similarity_threshold`. */
function buildFuzzyCondition(token: string, isTypoPossible?: SQL): SQL | undefined {
  if (!FUZZY_TOKEN_PATTERN.test(token)) return buildExactCondition(token);

  const isSimilar = or(
    sql`normalize_search_text(${token}) <% ${races.searchText}`,
    ...listTranspositions(token).map(buildSubstringCondition),
  );
  return or(buildExactCondition(token), and(isTypoPossible, isSimilar));
}

function buildUnknownCondition(tokens: string[]): SQL {
  return sql`NOT EXISTS (SELECT FROM ${races} WHERE ${and(...tokens.map(buildExactCondition))})`;
}

/** The conditions to try in turn when `tokens` match nothing exactly. */
export function listFuzzyConditions(tokens: string[]): (SQL | undefined)[] {
  return [
    // Only words that no race contains are typos, so "manchester marthon" does not match "Chester Marathon".
    and(...tokens.map((token) => buildFuzzyCondition(token, buildUnknownCondition([token])))),
    // Any word is a typo ("tokyo maraton"), unless the text names a race that a filter excludes.
    and(buildUnknownCondition(tokens), ...tokens.map((token) => buildFuzzyCondition(token))),
  ];
}
