import { createPhrasePattern } from './normalizeText.js';

export type RaceActionType = 'add' | 'drop' | 'register';

const DETERMINER = '(?:(?:my|a|an|the|our) )?';
const ENTRY = `${DETERMINER}(?:place|spot|entry|bib|ticket|registration|number|confirmation(?: email)?)`;
const TAKING_PART = '(?:doing|running|riding|racing|starting)';
const TAKE_PART = '(?:do|run|ride|race|start|make)';

const DROP_PHRASES = [
  '(?:drop|dropped|dropping|pull|pulled|pulling|back|backed|backing|bow|bowing|opt|opting)(?: me)? out',
  'drop(?:ped|ping)?|remov(?:e|ed|ing)|delet(?:e|ed|ing)|cancel(?:l?ed|l?ing)?|withdraw(?:n|ing)?|withdrew',
  'skip(?:ped|ping)?|ditch(?:ed|ing)?|scratch|scrap(?:ped|ping)?|bin(?:ned|ning)?|forget|bail(?:ed|ing)?|dns',
  'un ?(?:track|register|follow|enter)|de ?register|stop (?:tracking|following)|get rid',
  '(?:take|get|cross|knock|strike)(?=.* (?:off|out)\\b)',
  'giv(?:e|ing)(?=.* a miss\\b)|(?:give|giving|given|gave) up|defer(?:red|ring)?|no more',
  '(?:im|i am|were|count me) out',
  '(?:is|are) (?:off|a no go|not happening)',
  `(?:not|no longer) (?:${TAKING_PART}|(?:going to|gonna) (?:${TAKE_PART}|be ${TAKING_PART})|going)`,
  `no longer (?:interested|want to ${TAKE_PART})`,
  '^out(?= of)|(?:have|going|got) to miss',
  `(?:cant|cannot|can not|can no longer|wont|will not|(?:unable|not able|wont be able|decided not) to) ${TAKE_PART}`,
  `(?:wont|will not) be ${TAKING_PART}`,
];

const REGISTER_PHRASES = [
  'sign(?:ed|ing)? ?(?:me |myself )?up',
  'reg|register(?:ed|ing)?|enter(?:ed|ing)?|book(?:ed)?|enrol(?:l|led)?|paid|pulled the trigger|committed',
  `(?:got|have|bought|secured|won|bagged) ${ENTRY}`,
  `${ENTRY}(?=.* confirmed\\b)`,
  '(?:got|accepted) (?:in ?to|in)',
  '(?:im|i am) in(?= for| the|$| ,)|^in(?= for)',
];

const ADD_PHRASES = [
  'add(?:ing)?|ad|track|follow|save|bookmark|shortlist|include|put|stick|pop|chuck|throw|bung|pencil(?:l?ed)?',
  'start (?:tracking|following)|keep an eye on|interested in|count me in',
  `(?:im|i am|ill be|i will be) ${TAKING_PART}|^${TAKING_PART}`,
  '(?:(?:want|like|love|plan|planning|going|decided) to|wanna|gonna|lets|ill) (?:do|run|ride|race)',
  'training for',
  `(?:fancy|planning on) ${TAKING_PART}`,
  // A ballot entry is not yet a place in the race.
  '(?:entered|(?:im|i am) in|(?:signed up|registered|applied) for)(?=.* (?:ballot|lottery)\\b)',
];

/** On equal start positions the earlier type wins. */
export const ACTION_PATTERNS: { type: RaceActionType; pattern: RegExp }[] = [
  { type: 'drop', pattern: createPhrasePattern(DROP_PHRASES, 'g') },
  { type: 'add', pattern: createPhrasePattern(ADD_PHRASES, 'g') },
  { type: 'register', pattern: createPhrasePattern(REGISTER_PHRASES, 'g') },
];

/** Words whose misspellings are corrected in a message that has no action as typed. */
export const KEYWORDS =
  'drop remove delete cancel withdraw register registered entered signed track threshold pace longest weekly power'.split(
    ' ',
  );

/** Openings that look like a question or a negation, but introduce a request. */
export const REQUEST_PREFIX = createPhrasePattern(
  ['(?:can|could|would|will) (?:you|u|ya)(?: mind)?', '(?:dont|do not) forget to'],
  'g',
);

export const QUESTION_OPENING = new RegExp(
  '(?:^|, )(?:(?:so|ok|and|but|hey|hi) )?(?:' +
    '(?:whats?|when|wheres?|why|hows?|which|who|should|shall|is|are|does|tell me)\\b|' +
    '(?:can|could|would|will|do|did|have|has|am|was|must) (?:i|we|you|my|it)\\b)',
);

export const NEGATION = createPhrasePattern([
  'not|never|no|nor|without|cannot|stop|undo|forgot|failed|refuse',
  '(?:do|does|did|have|has|had|is|was|are|ca|could|wo|would|should|must|ai)nt',
]);

export const UNCERTAINTY = createPhrasePattern([
  'maybe|perhaps|might|i may|if|unless|whether|wondering|thinking|considering|tempted|unsure|not sure',
  'almost|nearly|wish|hope|hoping|tried|was going to',
]);

/** An entry or a number that the athlete does not have yet. */
export const INTENTION = createPhrasePattern([
  '(?:(?:need|have|got|plan|planning|going|about|remind me|remember) to|must|gotta|gonna|will|ill) (?:sign up|register|enter|book)',
  '(?:want|wanna|like|trying|aim|aiming|need)(?: to)? (?:get|reach|hit)(?=.* (?:ftp|pace|threshold|power)\\b)',
]);

export const IMPERATIVE = /^(?:add|track|put|drop|remove|delete|cancel|take|register|sign me up)$/;
export const SHARED_SUBJECT = /\b(?:me and \w+|\w+ and (?:i|me))(?: (?:have|both|just))* $/;

export const RETRACTION = createPhrasePattern([
  'no wait|wait no|actually no|never ?mind|not yet|not really|scratch that|forget (?:it|that)|kidding|joking',
  'but i (?:refuse|wont|disagree)$',
  '(?:no|not|dont)$',
]);
