import { YEAR, extractEdition, type Edition } from './extractEdition.js';
import { isTypoOf } from './isTypoOf.js';
import { normalizeText, splitWords } from './normalizeText.js';
import type { RaceIntent } from './parseMessage.js';
import { CANONICAL_SPELLINGS, FILLER_WORDS, OPTIONAL_WORDS, REMARK_OPENINGS } from './raceVocabulary.js';
import { KM_PER_MILE } from './units.js';

export interface RaceQuery extends Edition {
  words: string[];
}

const ACTION_MARKER = '*';
const DISTANCE_WORDS = ['marathon', 'half'];
const NAMED_DISTANCES_KM = new Map(Object.entries({ marathon: 42.195, half: 21.0975, 5000: 5, 10000: 10 }));

function applyCanonicalSpellings(text: string): string {
  return CANONICAL_SPELLINGS.reduce((result, [pattern, spelling]) => result.replace(pattern, spelling), text);
}

function correctDistanceWords(text: string): string {
  return splitWords(text)
    .map((word) => DISTANCE_WORDS.find((distanceWord) => isTypoOf(word, distanceWord)) ?? word)
    .join(' ');
}

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word) || REMARK_OPENINGS.has(word);
}

function removeFillerWords(words: string[]): string[] {
  return words.filter((word) => !isFillerWord(word) && word !== ACTION_MARKER);
}

/** Returns the words of a race name or city that a message is compared with. */
export function getNameWords(name: string): string[] {
  return removeFillerWords(splitWords(applyCanonicalSpellings(normalizeText(name)))).filter((word) => !YEAR.test(word));
}

/** Returns the distance that a canonical word such as "half", "10k" or "50mi" names. */
export function getDistanceKm(word: string): number | undefined {
  if (NAMED_DISTANCES_KM.has(word)) return NAMED_DISTANCES_KM.get(word);
  const match = /^([\d.]+)(k|mi)$/.exec(word);
  return match ? Number(match[1]) * (match[2] === 'mi' ? KM_PER_MILE : 1) : undefined;
}

/** Returns the words that can single out a race in the whole catalog, unlike "half" or "10k". */
export function getDistinctiveWords({ words }: RaceQuery): string[] {
  return words.filter((word) => !/^\d/.test(word) && !DISTANCE_WORDS.includes(word) && !OPTIONAL_WORDS.has(word));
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
export function buildRaceQueries({ textBefore, textAfter, isAboutSender }: RaceIntent, today: string): RaceQuery[] {
  const text = applyCanonicalSpellings(correctDistanceWords(`${textBefore} ${ACTION_MARKER} ${textAfter}`));
  const { edition, remainingText } = extractEdition(text, today);
  const words = splitWords(remainingText);

  const readings = [removeFillerWords(words), findObjectWords(words)];
  // Unknown words before the action could be its subject, as in "my friend signed up for Berlin".
  if (isAboutSender) readings.push(findObjectWords(words.slice(words.indexOf(ACTION_MARKER))));
  return [...new Set(readings.map((reading) => reading.join(' ')))].map((reading) => ({
    words: splitWords(reading),
    ...edition,
  }));
}
