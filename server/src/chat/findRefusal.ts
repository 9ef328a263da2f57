import type { ActionPhrase } from './actionPhrases.js';
import { createPhrasePattern } from './normalizeText.js';

/** The reason why a message proposes nothing, although it may name an action or a number. */
export type Refusal =
  'question' | 'negation' | 'uncertainty' | 'intention' | 'otherPerson' | 'otherAction' | 'severalActions';

/** Punctuation after a word that cannot end a clause is only a pause, as in "should I... drop Berlin". */
export const CLAUSE_BOUNDARY =
  /(?<!\b(?:i|we|not|dont|never|might|should|could|to|of|about)) , |\b(?:so|but|because|cos|coz|cuz|since)\b/;

const QUESTION_OPENING = /(?:^|, )(?:(?:so|ok|and|but|hey|hi) )?(?:is|are|does|has|was|will|did (?:my|it))\b/;
const QUESTION_WORD = createPhrasePattern([
  '(?<!guess |thats )(?:whats?|when|wheres?|why|hows?|which|who)|tell me',
  '(?:should|shall|can|could|would|will|do|did|have|am|was|must) (?:i|we|you)',
]);
const NEGATION = createPhrasePattern([
  'not|never|no|nor|without|cannot|stop|undo|forgot|failed|refuse|rejected|unsuccessful',
  '(?:do|does|did|have|has|had|is|was|are|ca|could|wo|would|should|must|ai)nt',
]);
const RETRACTION = createPhrasePattern([
  'no wait|wait no|actually no|never ?mind|not yet|not really|scratch that|forget (?:it|that)|kidding|joking|jk',
  'oh wait|(?:no|not|dont|didnt|havent)$',
]);
const FAILED_ENTRY = createPhrasePattern(['closed|cancell?ed|failed|declined|rejected|unsuccessful']);
/** Counts anywhere in the message. */
const CONDITION = createPhrasePattern([
  'maybe|perhaps|possibly|potentially|hypothetically|if|unless|whether|depending|provided|assuming|unsure|not sure|undecided',
]);
/** Counts only before the action, so that "signed up for Berlin, hoping for 3:30" is a statement. */
const HEDGE = createPhrasePattern([
  'might|may|should|could|would|id|probably|wonder(?:ing)?|thinking|thought|consider(?:ing)?|tempted',
  'almost|nearly|wish|hope|hoping|hopefully|tried|trying|imagine|suppose|wanted|meant|used to|(?:i|we) (?:was|were)',
]);
const FUTURE_AUXILIARY =
  /\b(?:(?:need|have|got|plan|planning|going|about|me|remember|yet) to|must|gotta|gonna|will|ill) $/;

const OTHER_PERSON = createPhrasePattern([
  'he|hes|she|shes|they|theyre|theyve|his|her|their|someone|everyone|you(?= $)',
  '(?:my|our|a) (?:\\w+ )?(?:friend|mate|buddy|partner|wife|husband|(?:boy|girl)friend|brother|sister|son|daughter|kid|mum|mom|dad|colleague)s?',
]);
const OTHER_ROLE = createPhrasePattern(['volunteer(?:ing)?|marshal(?:l?ing)?|spectat(?:e|or|ing)|on behalf']);

/** "Drop Berlin as my goal" removes the role, not the race. */
const RACE_ROLE = createPhrasePattern(['(?:as|from) (?:(?:my|the|a) )?(?:goal|focus|peak|target|registered)']);

const AUXILIARY =
  '(?:am|are|have|had|will|all|both|just|now|also|finally|already|officially|really|decided|going|got|need|want|to)';
const FIRST_PERSON = new RegExp(`\\b(?:i|im|ive|ill|we|weve|were|me and (?:my )?\\w+|please)(?: ${AUXILIARY}){0,5} $`);
const OMITTED_FIRST_PERSON = /\b(?:(?:need|want|have) to|(?<!is |are )gonna|gotta) $/;
/** A second verb shares the first one's subject, as in "took the plunge and entered". */
const SHARED_FIRST_PERSON = /^(?:i|im|ive|just|finally|took|had|got|went|bit|saw)\b.* and $/;
const FIRST_PERSON_PHRASE = /^(?:i|im|ill|lets)\b/;
const IMPERATIVE = /^(?:add|track|put|stick|pop|drop|remove|delete|cancel|take|scratch|register|sign me up)$/;
const INFINITIVE_MARKER = /\b(?:to|will|can|must|did|gonna) $/;

/** Returns the part of `text` from its last clause boundary on. */
export function getLastClause(text: string): string {
  return text.split(CLAUSE_BOUNDARY).at(-1) ?? '';
}

export function isNegated(textBefore: string): boolean {
  return NEGATION.test(getLastClause(textBefore));
}

/** Tests whether the grammar shows that the action is the sender's, whatever else precedes it. */
export function isAboutSender(text: string, { start, end }: ActionPhrase): boolean {
  const textBefore = text.slice(0, start);
  const phraseText = text.slice(start, end);
  if (FIRST_PERSON.test(textBefore) || FIRST_PERSON_PHRASE.test(phraseText)) return true;
  if (IMPERATIVE.test(phraseText) && !INFINITIVE_MARKER.test(textBefore)) return true;
  if (OTHER_PERSON.test(textBefore)) return false;
  return OMITTED_FIRST_PERSON.test(textBefore) || SHARED_FIRST_PERSON.test(textBefore);
}

/** `questionWordScope` is the part of `text` in which a word such as "when" asks rather than links clauses. */
export function isQuestion(text: string, questionWordScope = text): boolean {
  const hasQuestionMark = text.includes('?') && !/\bplease\b/.test(text);
  return hasQuestionMark || QUESTION_OPENING.test(text) || QUESTION_WORD.test(questionWordScope);
}

/** Earlier clauses are small talk or reasons, so only a condition or another person counts in them. */
export function findActionRefusal(text: string, phrase: ActionPhrase): Refusal | undefined {
  const textBefore = text.slice(0, phrase.start);
  const clauseOpening = getLastClause(textBefore);
  const statement = clauseOpening + text.slice(phrase.start);
  // "Entered London but didn't get in" takes the action back, unlike "drop London but not Berlin".
  const objection = text.slice(phrase.end).split(/\bbut\b(?! not\b)/)[1] ?? '';

  if (isQuestion(statement.trimStart(), clauseOpening + text.slice(phrase.start, phrase.end))) return 'question';
  if (CONDITION.test(text) || HEDGE.test(clauseOpening)) return 'uncertainty';
  if (NEGATION.test(clauseOpening) || NEGATION.test(objection) || RETRACTION.test(statement)) return 'negation';
  if (phrase.type !== 'drop' && FAILED_ENTRY.test(statement)) return 'negation';
  if (phrase.type === 'register' && FUTURE_AUXILIARY.test(textBefore)) return 'intention';
  if (phrase.type === 'drop' && RACE_ROLE.test(statement)) return 'otherAction';
  if (phrase.type !== 'drop' && OTHER_ROLE.test(text)) return 'otherPerson';
  return OTHER_PERSON.test(textBefore) && !isAboutSender(text, phrase) ? 'otherPerson' : undefined;
}

export function findNumberRefusal(text: string): Refusal | undefined {
  if (isQuestion(text)) return 'question';
  if (CONDITION.test(text) || HEDGE.test(text)) return 'uncertainty';
  if (NEGATION.test(text) || RETRACTION.test(text)) return 'negation';
  return OTHER_PERSON.test(text) ? 'otherPerson' : undefined;
}
