import {
  ACTION_PATTERNS,
  KEYWORDS,
  NEGATION,
  QUESTION_OPENING,
  REQUEST_PREFIX,
  RETRACTION,
  UNCERTAINTY,
  type RaceActionType,
} from './actionPhrases.js';
import { isTypoOf } from './isTypoOf.js';
import { normalizeText, splitWords } from './normalizeText.js';
import { findNumberKinds } from './parseNumberStatement.js';

export type Refusal = 'question' | 'negation' | 'uncertainty' | 'severalActions' | 'notUnderstood';

export interface RaceIntent {
  type: RaceActionType;
  /** The normalized text on either side of the action phrase. */
  textBefore: string;
  textAfter: string;
}

export type Intent = RaceIntent | { type: 'setNumber'; text: string } | { type: 'none'; refusal: Refusal };

interface ActionPhrase {
  type: RaceActionType;
  start: number;
  end: number;
}

const CONJUNCTION_ENDING = /(?:,|\b(?:and|then|but|or|i|ive|im))(?: (?:also|please|just|now|already))? $/;

/** Returns the action phrases in text order, without those that overlap an earlier one. */
function findActionPhrases(text: string): ActionPhrase[] {
  const phrases = ACTION_PATTERNS.flatMap(({ type, pattern }) =>
    [...text.matchAll(pattern)].map((match) => ({ type, start: match.index, end: match.index + match[0].length })),
  ).sort((left, right) => left.start - right.start);
  return phrases.filter((phrase, index) => phrases.slice(0, index).every((earlier) => earlier.end <= phrase.start));
}

function correctKeywords(text: string): string {
  return splitWords(text)
    .map((word) => (KEYWORDS.includes(word) ? word : (KEYWORDS.find((keyword) => isTypoOf(word, keyword)) ?? word)))
    .join(' ');
}

function isNegated(textBefore: string): boolean {
  return NEGATION.test(textBefore.split(/,|\b(?:so|but)\b/).at(-1) ?? '');
}

function parseRaceIntent(text: string, firstPhrase: ActionPhrase, laterPhrases: ActionPhrase[]): Intent {
  const textBefore = text.slice(0, firstPhrase.start);
  if (isNegated(textBefore)) return { type: 'none', refusal: 'negation' };

  // A later action word without a conjunction belongs to a race name, as in "add the Drop Zone 10K".
  const secondPhrase = laterPhrases.find(({ start }) => CONJUNCTION_ENDING.test(text.slice(0, start)));
  if (!secondPhrase || isNegated(text.slice(firstPhrase.end, secondPhrase.start))) {
    return { type: firstPhrase.type, textBefore, textAfter: text.slice(firstPhrase.end) };
  }

  const secondObject = text.slice(secondPhrase.end);
  const isSameRace = /^(?: (?:me|for|it|in|already|now|too|please|,))*$/.test(secondObject);
  const isContradictory = (firstPhrase.type === 'drop') !== (secondPhrase.type === 'drop');
  if (!isSameRace || isContradictory) return { type: 'none', refusal: 'severalActions' };

  // Registering also tracks, so it covers "add Berlin, I've signed up".
  const type = secondPhrase.type === 'register' ? 'register' : firstPhrase.type;
  return { type, textBefore, textAfter: text.slice(firstPhrase.end, secondPhrase.start) };
}

function parseStatement(text: string): Intent | undefined {
  const [firstPhrase, ...laterPhrases] = findActionPhrases(text);
  if (findNumberKinds(text).length > 0) {
    return NEGATION.test(text.replace(/^no\b/, ''))
      ? { type: 'none', refusal: 'negation' }
      : { type: 'setNumber', text };
  }
  return firstPhrase && parseRaceIntent(text, firstPhrase, laterPhrases);
}

export function parseMessage(message: string): Intent {
  const normalizedText = normalizeText(message);
  const text = normalizedText.replace(REQUEST_PREFIX, 'please');
  const isRequest = text !== normalizedText || /\b(?:please|pls|plz)\b/.test(text);

  if (QUESTION_OPENING.test(text) || (message.includes('?') && !isRequest))
    return { type: 'none', refusal: 'question' };
  if (UNCERTAINTY.test(text)) return { type: 'none', refusal: 'uncertainty' };
  if (RETRACTION.test(text)) return { type: 'none', refusal: 'negation' };
  return parseStatement(text) ?? parseStatement(correctKeywords(text)) ?? { type: 'none', refusal: 'notUnderstood' };
}
