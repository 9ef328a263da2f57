import { YEAR, extractEdition, type Edition } from './extractEdition.js';
import { CLAUSE_BOUNDARY, getLastClause } from './findRefusal.js';
import { isTypoOf } from './isTypoOf.js';
import { normalizeText, splitWords } from './normalizeText.js';
import type { RaceIntent } from './parseMessage.js';
import { CANONICAL_SPELLINGS, COMMON_WORDS, OPTIONAL_WORDS, REMARK_OPENINGS, isFillerWord } from './raceVocabulary.js';
import { KM_PER_MILE } from './units.js';

export interface RaceQuery extends Edition {
  words: string[];
  /** A remark opening that is read as part of the name, which the race's name must then contain. */
  requiredWord?: string;
}

interface RaceQueries {
  /** The readings of the race's name, most complete first. */
  queries: RaceQuery[];
  /** The words after the next comma, which can name a second race. */
  nextListItem?: RaceQuery;
}

const ACTION_MARKER = '*';
/** A race or a date after one of these words is not the action's, as in "add Berlin, not the half". */
const REASON_OPENING = /\b(?:because|cos|coz|cuz|since|due|but|so|instead|not|before|after|until|while|like)\b/;
const INDEFINITE_OBJECT = /^ (?:(?:me|for|in|to|of) ){0,2}(?:an?|another) /;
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

function removeFillerWords(words: string[]): string[] {
  return words.filter((word) => !isFillerWord(word));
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

/** Splits text at its remark openings and returns the parts' words without fillers. A part can be empty. */
function splitParts(text: string): string[][] {
  const parts: string[][] = [[]];
  for (const word of splitWords(text)) {
    if (REMARK_OPENINGS.has(word)) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts.map(removeFillerWords);
}

function findNonEmptyParts(text: string): string[][] {
  return splitParts(text).filter((words) => words.length > 0);
}

/** Returns the word lists that can be the race's name when the rest of the message is remarks. */
function findNameReadings(textBefore: string, actionClause: string, isAboutSender: boolean): string[][] {
  // Unknown words before the action are its subject: a race in "Berlin is off", a person in "Sam entered Berlin".
  const subjectWords = isAboutSender ? [] : removeFillerWords(splitWords(getLastClause(textBefore)));
  if (subjectWords.length > 0) return [[...subjectWords, ...(splitParts(actionClause)[0] ?? [])]];

  const [objectWords] = findNonEmptyParts(actionClause);
  if (objectWords) return [objectWords];

  // "It" is the subject or the object of the previous clause, as in "Berlin is too far, drop it".
  const previousParts = textBefore
    .split(CLAUSE_BOUNDARY)
    .map(findNonEmptyParts)
    .findLast((parts) => parts.length > 0);
  return [previousParts?.[0] ?? [], previousParts?.at(-1) ?? []];
}

function canNameRace(words: string[], text: string): boolean {
  const requiredWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  if (requiredWords.length <= 1 && requiredWords.every((word) => COMMON_WORDS.has(word))) return false;
  if (!INDEFINITE_OBJECT.test(text)) return true;

  // "A half in Bath" names a race, but "a half" and "a bath" do not.
  const distinctiveWordCount = getDistinctiveWords({ words }).length;
  return distinctiveWordCount > 0 && distinctiveWordCount < words.length;
}

function parseRaceQueries({ textBefore, textAfter, isAboutSender }: RaceIntent, today: string): RaceQueries {
  const text = applyCanonicalSpellings(correctDistanceWords(`${textBefore} ${ACTION_MARKER} ${textAfter}`));
  const { edition, remainingText } = extractEdition(text, today);
  const [before = '', after = ''] = remainingText.split(ACTION_MARKER);
  const [actionClause = '', nextClause = ''] = after.split(' , ');

  const allWords = removeFillerWords(splitWords(`${before} ${after}`));
  const readings = [allWords, ...findNameReadings(before, actionClause, isAboutSender)];
  const uniqueReadings = [...new Set(readings.map((words) => words.join(' ')))].map(splitWords);
  const nextItemWords = splitParts(nextClause.split(' and ')[0] ?? '')[0] ?? [];
  return {
    queries: uniqueReadings.filter((words) => canNameRace(words, after)).map((words) => ({ words, ...edition })),
    nextListItem: canNameRace(nextItemWords, ` ${nextClause}`) ? { words: nextItemWords } : undefined,
  };
}

export function buildRaceQueries(intent: RaceIntent, today: string): RaceQueries {
  const reason = REASON_OPENING.exec(intent.textAfter);
  const result = parseRaceQueries({ ...intent, textAfter: intent.textAfter.slice(0, reason?.index) }, today);
  if (!reason) return result;

  // The word can also belong to the name, as in "add Run Before Dawn".
  const [wholeQuery] = parseRaceQueries(intent, today).queries;
  return wholeQuery ? { ...result, queries: [{ ...wholeQuery, requiredWord: reason[0] }, ...result.queries] } : result;
}
