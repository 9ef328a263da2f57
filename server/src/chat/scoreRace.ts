import type { Race } from '../races/raceSchemas.js';
import { isTypoOf } from './isTypoOf.js';
import { getDistanceKm, getNameWords } from './raceQuery.js';
import { OPTIONAL_WORDS } from './raceVocabulary.js';

const DISTANCE_TOLERANCE = 0.025;
const MIN_PREFIX_LENGTH = 4;

export interface RaceScore {
  race: Race;
  /** Query words that matched only as a misspelling or an abbreviation. */
  inexactWordCount: number;
  /** Query words found in the name, rather than in the city or the distance. */
  nameMatchCount: number;
  /** The query has every word of the name. */
  isFullName: boolean;
}

function isApproximateMatch(queryWord: string, word: string): boolean {
  if (getDistanceKm(queryWord) !== undefined) return false;
  return isTypoOf(queryWord, word) || (queryWord.length >= MIN_PREFIX_LENGTH && word.startsWith(queryWord));
}

/** "100" matches "100k" and "100mi", because athletes leave the unit out. */
function isExactMatch(queryWord: string, word: string): boolean {
  const removeUnit = (text: string): string => text.replace(/(?<=\d)(?:k|mi)$/, '');
  return queryWord === word || queryWord === removeUnit(word);
}

function hasDistance(race: Race, queryWord: string): boolean {
  const distanceKm = getDistanceKm(queryWord);
  return distanceKm !== undefined && Math.abs(race.distanceKm - distanceKm) <= distanceKm * DISTANCE_TOLERANCE;
}

/** Joins adjacent words that the other side writes as one, as in "bolder boulder" and "BOLDERBoulder". */
function joinCompounds(words: string[], otherWords: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    if (previousWord && otherWords.includes(previousWord + word)) joinedWords.splice(-1, 1, previousWord + word);
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Scores a race, or returns undefined unless every query word matches its name, city or distance. */
export function scoreRace(race: Race, typedWords: string[]): RaceScore | undefined {
  const nameWords = joinCompounds(getNameWords(race.name), typedWords);
  const cityWords = getNameWords(race.city ?? '');
  const matchedNameWords = new Set<string>();
  let inexactWordCount = 0;

  for (const queryWord of joinCompounds(typedWords, nameWords)) {
    const exactWord = nameWords.find((word) => isExactMatch(queryWord, word));
    if (exactWord) {
      matchedNameWords.add(exactWord);
      continue;
    }
    if (OPTIONAL_WORDS.has(queryWord) || cityWords.includes(queryWord) || hasDistance(race, queryWord)) continue;

    const approximateWord = [...nameWords, ...cityWords].find((word) => isApproximateMatch(queryWord, word));
    if (!approximateWord) return undefined;
    if (nameWords.includes(approximateWord)) matchedNameWords.add(approximateWord);
    inexactWordCount++;
  }

  const isFullName = nameWords.length > 0 && nameWords.every((word) => matchedNameWords.has(word));
  return { race, inexactWordCount, nameMatchCount: matchedNameWords.size, isFullName };
}
