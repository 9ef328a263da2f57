import {
  ACTION_PATTERNS,
  IMPERATIVE,
  INTENTION,
  KEYWORDS,
  NEGATION,
  QUESTION_OPENING,
  REQUEST_PREFIX,
  RETRACTION,
  SHARED_SUBJECT,
  UNCERTAINTY,
  type RaceActionType,
} from './actionPhrases.js';
import { isTypoOf } from './isTypoOf.js';
import { normalizeText, splitWords } from './normalizeText.js';
import { findNumberKinds } from './parseNumberStatement.js';

export type Refusal = 'question' | 'negation' | 'uncertainty' | 'intention' | 'severalActions';

export interface RaceIntent {
  type: RaceActionType;
  /** The normalized text on either side of the action phrase. */
  textBefore: string;
  textAfter: string;
  /** The grammar shows that the action is the sender's, whatever precedes it. */
  isAboutSender: boolean;
}

interface NumberIntent {
  type: 'setNumber';
  text: string;
  /** The other reading of a message such as "add the Threshold 10K". */
  alternative?: Intent;
}

export type Intent =
  RaceIntent | NumberIntent | { type: 'noAction'; text: string } | { type: 'refusal'; refusal: Refusal };

interface ActionPhrase {
  type: RaceActionType;
  start: number;
  end: number;
}

const MISSING_SPACE = /^(add|drop|remove|register)(?=[a-z]{3})/;
const REPLACED_VALUE = /\bnot \d[\d.,:]*(?: \w+)?$/;
const CONJUNCTION_ENDING = /(?:,|\b(?:and|then|but|or|i|ive|im))(?: (?:also|please|just|now|already))? $/;

/** Returns the action phrases in text order, without those that overlap an earlier one. */
function findActionPhrases(text: string): ActionPhrase[] {
  const phrases = ACTION_PATTERNS.flatMap(({ type, pattern }) =>
    [...text.matchAll(pattern)].map((match) => ({ type, start: match.index, end: match.index + match[0].length })),
  ).sort((left, right) => left.start - right.start);
  return phrases.filter((phrase, index) => phrases.slice(0, index).every((earlier) => earlier.end <= phrase.start));
}

function correctKeyword(word: string): string {
  if (KEYWORDS.includes(word)) return word;
  return KEYWORDS.find((keyword) => isTypoOf(word, keyword)) ?? word;
}

function correctKeywords(text: string): string {
  return splitWords(text.replace(MISSING_SPACE, '$1 ')).map(correctKeyword).join(' ');
}

function isNegated(textBefore: string): boolean {
  return NEGATION.test(textBefore.split(/,|\b(?:so|but)\b/).at(-1) ?? '');
}

function createRefusal(refusal: Refusal): Intent {
  return { type: 'refusal', refusal };
}

function parseRaceIntent(text: string, firstPhrase: ActionPhrase, laterPhrases: ActionPhrase[]): Intent {
  const textBefore = text.slice(0, firstPhrase.start);
  if (isNegated(textBefore)) return createRefusal('negation');

  const isAboutSender =
    IMPERATIVE.test(text.slice(firstPhrase.start, firstPhrase.end)) || SHARED_SUBJECT.test(textBefore);
  // A later action word without a conjunction belongs to a race name, as in "add the Drop Zone 10K".
  const secondPhrase = laterPhrases.find(({ start }) => CONJUNCTION_ENDING.test(text.slice(0, start)));
  const textAfter = text.slice(firstPhrase.end, secondPhrase?.start);
  if (!secondPhrase || isNegated(textAfter)) return { type: firstPhrase.type, textBefore, textAfter, isAboutSender };

  const isSameRace = /^(?: (?:me|for|it|in|already|now|too|please|,))*$/.test(text.slice(secondPhrase.end));
  const isContradictory = (firstPhrase.type === 'drop') !== (secondPhrase.type === 'drop');
  if (!isSameRace || isContradictory) return createRefusal('severalActions');

  // Registering also tracks, so it covers "add Berlin, I've signed up".
  const type = secondPhrase.type === 'register' ? 'register' : firstPhrase.type;
  return { type, textBefore, textAfter, isAboutSender };
}

function parseNumberIntent(text: string, alternative: Intent | undefined): Intent {
  const statement = text.replace(/^no\b/, '');
  // "FTP is 250, not 260" corrects a value, but "FTP is not 260" gives none.
  const correction = statement.replace(REPLACED_VALUE, '');
  if (NEGATION.test(correction) || !/\d/.test(correction)) return createRefusal('negation');
  return { type: 'setNumber', text: correction, alternative };
}

function parseStatement(text: string): Intent | undefined {
  const [firstPhrase, ...laterPhrases] = findActionPhrases(text);
  const raceIntent = firstPhrase && parseRaceIntent(text, firstPhrase, laterPhrases);
  return findNumberKinds(text).length > 0 ? parseNumberIntent(text, raceIntent) : raceIntent;
}

export function parseMessage(message: string): Intent {
  const text = normalizeText(message).replace(REQUEST_PREFIX, 'please');
  const isRequest = /\b(?:please|pls|plz)\b/.test(text);

  if (QUESTION_OPENING.test(text) || (message.includes('?') && !isRequest)) return createRefusal('question');
  if (UNCERTAINTY.test(text)) return createRefusal('uncertainty');
  if (INTENTION.test(text)) return createRefusal('intention');
  if (RETRACTION.test(text)) return createRefusal('negation');
  return parseStatement(text) ?? parseStatement(correctKeywords(text)) ?? { type: 'noAction', text };
}
