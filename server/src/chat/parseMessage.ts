import { type ActionPhrase, type RaceActionType, findActionPhrases } from './actionPhrases.js';
import {
  type Refusal,
  findActionRefusal,
  findNumberRefusal,
  isAboutSender,
  isNegated,
  isQuestion,
} from './findRefusal.js';
import { isTypoOf } from './isTypoOf.js';
import { createPhrasePattern, normalizeText, splitWords } from './normalizeText.js';
import { findNumberKinds } from './parseNumberStatement.js';
import { isFillerWord } from './raceVocabulary.js';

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
  refusal?: Refusal;
  /** The other reading of a message such as "add the Threshold 10K". */
  alternative?: RaceIntent;
}

interface RefusalIntent {
  type: 'refusal';
  refusal: Refusal;
}

export type Intent = RaceIntent | NumberIntent | RefusalIntent | { type: 'noAction'; text: string };

/** Courtesies that look like a question, a negation or a condition. */
const COURTESY = createPhrasePattern(
  [
    'pls|plz|kindly|(?:can|could|would|will) (?:you|u|ya)(?: mind)?|(?:dont|do not) forget to',
    'if (?:possible|you (?:can|could|dont mind)|thats ok(?:ay)?)|when you (?:can|get a chance)',
  ],
  'g',
);
const POLITE_WISH = /\b(?:(i)d|would) (?:like|love)\b/g;

/** Words whose misspellings are corrected in a message that has no action as typed. */
const KEYWORDS = splitWords(
  'drop remove delete cancel withdraw register registered entered signed track threshold pace longest weekly power',
);
const MISSING_SPACE = /^(add|drop|remove|register)(?=[a-z]{3})/;
const REPLACED_VALUE = /\bnot \d[\d.,:]*(?: \w+)?$/;
const CONJUNCTION_ENDING = /(?:,|\b(?:and|then|but|or|so|please|i|ive|im))(?: (?:also|just|now|already))? $/;

function normalizeCourtesies(text: string): string {
  const request = text
    .replace(COURTESY, 'please')
    .replace(POLITE_WISH, (_, subject?: string) => (subject ? 'i want' : 'want'));
  return /\bplease\b/.test(request) ? request.replace(/\b(?:can|could|may) (?:i|we)\b/, 'please') : request;
}

function correctKeyword(word: string): string {
  if (KEYWORDS.includes(word)) return word;
  return KEYWORDS.find((keyword) => isTypoOf(word, keyword)) ?? word;
}

function correctKeywords(text: string): string {
  return splitWords(text.replace(MISSING_SPACE, '$1 ')).map(correctKeyword).join(' ');
}

function createRefusal(refusal: Refusal): RefusalIntent {
  return { type: 'refusal', refusal };
}

function hasOnlyFillerWords(text: string): boolean {
  return splitWords(text).every(isFillerWord);
}

function parseRaceIntent(text: string, phrase: ActionPhrase, laterPhrases: ActionPhrase[]): RaceIntent | RefusalIntent {
  const refusal = findActionRefusal(text, phrase);
  if (refusal) return createRefusal(refusal);

  // A later action word without a conjunction belongs to a race name, as in "add the Drop Zone 10K".
  const nextPhrase = laterPhrases.find(({ start }) => CONJUNCTION_ENDING.test(text.slice(0, start)));
  const textBefore = text.slice(0, phrase.start);
  const textAfter = text.slice(phrase.end, nextPhrase?.start);
  const intent = { type: phrase.type, textBefore, textAfter, isAboutSender: isAboutSender(text, phrase) };
  if (!nextPhrase || isNegated(textAfter)) return intent;

  // "I can't run, drop Berlin": the first phrase is only the reason for the second.
  if (hasOnlyFillerWords(textBefore + textAfter)) {
    return parseRaceIntent(text, nextPhrase, laterPhrases.slice(laterPhrases.indexOf(nextPhrase) + 1));
  }
  const isContradictory = (phrase.type === 'drop') !== (nextPhrase.type === 'drop');
  if (isContradictory || !hasOnlyFillerWords(text.slice(nextPhrase.end))) return createRefusal('severalActions');

  // Registering also tracks, so it covers "add Berlin, I've signed up".
  const isRegistered = nextPhrase.type === 'register' && !findActionRefusal(text, nextPhrase);
  return isRegistered ? { ...intent, type: 'register' } : intent;
}

function parseStatement(text: string): Intent | undefined {
  const [firstPhrase, ...laterPhrases] = findActionPhrases(text);
  const raceIntent = firstPhrase && parseRaceIntent(text, firstPhrase, laterPhrases);
  if (raceIntent?.type === 'refusal' || findNumberKinds(text).length === 0) return raceIntent;

  // "No, FTP is 250, not 260" corrects a value, but "FTP is not 260" gives none.
  const statement = text.replace(/^no\b/, '').replace(REPLACED_VALUE, '');
  const refusal = /\d/.test(statement) ? findNumberRefusal(statement) : 'negation';
  return { type: 'setNumber', text: statement, refusal, alternative: raceIntent };
}

export function parseMessage(message: string): Intent {
  const text = normalizeCourtesies(normalizeText(message));
  const intent = parseStatement(text) ?? parseStatement(correctKeywords(text));
  return intent ?? (isQuestion(text) ? createRefusal('question') : { type: 'noAction', text });
}
