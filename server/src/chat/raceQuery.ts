import { isTypoOf } from './isTypoOf.js';
import { normalizeText, splitWords } from './normalizeText.js';
import type { RaceIntent } from './parseMessage.js';
import { CANONICAL_SPELLINGS, FILLER_WORDS, MONTH_NAMES, OPTIONAL_WORDS, REMARK_OPENINGS } from './raceVocabulary.js';
import { KM_PER_MILE } from './units.js';

export interface RaceQuery {
  words: string[];
  year?: number;
  month?: number;
}

const ACTION_MARKER = '*';
const YEAR = /\b20\d\d\b/;
const RELATIVE_YEAR = /\b(this|next|last) (?:year|yr|season)s?\b/;
const YEAR_OFFSETS: Record<string, number> = { last: -1, this: 0, next: 1 };
const MONTH = new RegExp(
  `\\b(?:in|this|next|on \\d+(?: (?:st|nd|rd|th))?(?: of)?) (${MONTH_NAMES.join('|')}|jan|feb|mar|apr|aug|sept?|oct|nov|dec)\\b`,
);
const WEEKDAY = /\b(?:on|this|next) (?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend)\b/;
const DISTANCE_WORDS = ['marathon', 'half'];
const NAMED_DISTANCES_KM: Record<string, number> = { marathon: 42.195, half: 21.0975 };

function applyCanonicalSpellings(text: string): string {
  return CANONICAL_SPELLINGS.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), text);
}

function correctDistanceWords(text: string): string {
  return splitWords(text)
    .map((word) => DISTANCE_WORDS.find((distanceWord) => isTypoOf(word, distanceWord)) ?? word)
    .join(' ');
}

function removeFillerWords(words: string[]): string[] {
  return words.filter((word) => !FILLER_WORDS.has(word) && !REMARK_OPENINGS.has(word) && word !== ACTION_MARKER);
}

/** Returns the words of a race name or city that a message is compared with. */
export function getNameWords(name: string): string[] {
  return removeFillerWords(splitWords(applyCanonicalSpellings(normalizeText(name)))).filter((word) => !YEAR.test(word));
}

/** Returns the distance that a canonical word such as "half", "10k" or "50mi" names. */
export function getDistanceKm(word: string): number | undefined {
  if (DISTANCE_WORDS.includes(word)) return NAMED_DISTANCES_KM[word];
  const match = /^([\d.]+)(k|mi)$/.exec(word);
  return match ? Number(match[1]) * (match[2] === 'mi' ? KM_PER_MILE : 1) : undefined;
}

/** Returns the words that can single out a race in the whole catalog, unlike "half" or "10k". */
export function getDistinctiveWords({ words }: RaceQuery): string[] {
  return words.filter((word) => !/^\d/.test(word) && !DISTANCE_WORDS.includes(word) && !OPTIONAL_WORDS.has(word));
}

function findYear(text: string, today: string): number | undefined {
  const year = YEAR.exec(text)?.[0];
  if (year) return Number(year);
  const offset = YEAR_OFFSETS[RELATIVE_YEAR.exec(text)?.[1] ?? ''];
  return offset === undefined ? undefined : Number(today.slice(0, 4)) + offset;
}

function findMonth(text: string): number | undefined {
  const monthName = MONTH.exec(text)?.[1];
  return monthName ? MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1 : undefined;
}

/** Returns the words of the part that holds the action phrase or, if it names nothing, of the nearest one that does. */
function findObjectWords(words: string[]): string[] {
  const parts: string[][] = [[]];
  for (const word of words) {
    if (REMARK_OPENINGS.has(word)) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  const actionIndex = parts.findIndex((part) => part.includes(ACTION_MARKER));
  const partsByProximity = [...parts.slice(actionIndex), ...parts.slice(0, actionIndex).reverse()];
  return partsByProximity.map(removeFillerWords).find((part) => part.length > 0) ?? [];
}

/** Returns the readings of the race that a message names, most complete first. */
export function buildRaceQueries({ textBefore, textAfter }: RaceIntent, today: string): RaceQuery[] {
  const text = applyCanonicalSpellings(correctDistanceWords(`${textBefore} ${ACTION_MARKER} ${textAfter}`));
  const edition = { year: findYear(text, today), month: findMonth(text) };
  const words = splitWords([YEAR, RELATIVE_YEAR, MONTH, WEEKDAY].reduce((rest, date) => rest.replace(date, ''), text));

  const allWords = removeFillerWords(words);
  const objectWords = findObjectWords(words);
  const readings = objectWords.length < allWords.length ? [allWords, objectWords] : [allWords];
  return readings.map((reading) => ({ words: reading, ...edition }));
}
