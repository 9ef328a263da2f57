import { createPhrasePattern } from './normalizeText.js';

export type RaceActionType = 'add' | 'drop' | 'register';

export interface ActionPhrase {
  type: RaceActionType;
  start: number;
  end: number;
}

const ENTRY = '(?:place|spot|slot|entry|bib|ticket|registration|number|confirmation(?: email)?)';
const OWN_ENTRY = `(?:(?:my|a|an|the|our) )?(?:(?:ballot|lottery|charity|club|guaranteed|race) )?${ENTRY}`;
const TAKING_PART = '(?:doing|running|riding|racing|starting|making|attending|participating|taking part)';
const TAKE_PART = '(?:do|run|ride|race|start|make(?= the)|attend|participate|take part|join)';

/** Looks for a particle later in the clause ("take Berlin off"), up to a negation. The bound keeps matching linear. */
function buildLookahead(particle: string): string {
  return `(?=(?: (?!not |isnt )[^ ,]+){0,12} (?:${particle})\\b)`;
}

const DROP_PHRASES = [
  '(?:drop|dropped|dropping|pull|pulled|pulling|back|backed|backing|bow|bowing|opt|opting)(?: me)? out',
  'drop(?:ped|ping)?|remov(?:e|ed|ing)|delet(?:e|ed|ing)|cancel(?:l?ed|l?ing)?|withdraw(?:n|ing)?|withdrew',
  'skip(?:ped|ping)?|ditch(?:ed|ing)?|scratch(?:ed|ing)?|scrap(?:ped|ping)?|bin(?:ned|ning)?|bail(?:ed|ing)?',
  'pass(?:ing)? on|forget|dns|un ?(?:track|register|follow|enter)|de ?register|stop (?:tracking|following)|get rid',
  `(?:take|taking|get|cross|knock|strike|sit|sitting)(?! (?:a|some|time|today) )${buildLookahead('off|out')}`,
  `giv(?:e|ing)${buildLookahead('a miss')}|(?:give|giving|given|gave) up|defer(?:red|ring)?|no more`,
  '(?:im|i am|were|count me) out',
  '(?:is|are) (?:off|a no go|not happening)',
  `(?:not|no longer) (?:${TAKING_PART}|(?:going to|gonna) (?:${TAKE_PART}|be ${TAKING_PART})|going)`,
  `no longer (?:interested|want to ${TAKE_PART})`,
  '^out(?= of)|(?:have|going|got) to miss',
  `(?:cant|cannot|can not|can no longer|wont|will not|(?:unable|not able|wont be able|decided not) to) (?:${TAKE_PART}|make|go)`,
  `(?:wont|will not) be ${TAKING_PART}`,
];

const REGISTER_PHRASES = [
  'sign(?:ed|ing)? ?(?:me |myself )?up(?: 4(?= [a-z]{3}))?',
  'reg|register(?:ed|ing)?|enter(?:ed|ing)?|book(?:ed)?|enrol(?:l|led)?|paid|pulled the trigger|committed',
  `(?:got|have|bought|secured|won|bagged|received|booked) ${OWN_ENTRY}|won the (?:ballot|lottery)`,
  `${OWN_ENTRY}${buildLookahead('confirmed|done|completed?|sorted|secured')}`,
  '(?:got|(?:was )?accepted) (?:in ?to|in)|(?:got|was|been) accepted',
  '(?:im|i am)(?: officially| finally)? in(?= for| the|$| ,)|^in(?= for)',
];

const ADD_PHRASES = [
  'add(?:ing)?|ad|track|follow|save|bookmark|shortlist|include|put|stick|pop|chuck|throw|bung|pencil(?:l?ed)?',
  'start (?:tracking|following)|keep an eye on|interest(?:ed|ing) in|count me in|training for|decided on',
  `get${buildLookahead('on (?:my|the) (?:list|calendar)')}`,
  `(?:im|i am|ill be|i will be|fancy|planning on) ${TAKING_PART}|^${TAKING_PART}|fancy`,
  `(?:(?:plan|planning|decided) to|want(?: to)?|wanna|gonna|lets|ill|i will) ${TAKE_PART}|going to (?:do|run|ride|race)`,
  // A ballot entry is not yet a place in the race.
  `(?:entered|(?:im|i am) in|(?:signed up|registered|applied) for)${buildLookahead('ballot|lottery')}`,
];

/** On equal start positions the earlier type wins. */
const ACTION_PATTERNS: { type: RaceActionType; pattern: RegExp }[] = [
  { type: 'drop', pattern: createPhrasePattern(DROP_PHRASES, 'g') },
  { type: 'add', pattern: createPhrasePattern(ADD_PHRASES, 'g') },
  { type: 'register', pattern: createPhrasePattern(REGISTER_PHRASES, 'g') },
];

/** Returns the action phrases of normalized text in order, without those that overlap an earlier one. */
export function findActionPhrases(text: string): ActionPhrase[] {
  const phrases = ACTION_PATTERNS.flatMap(({ type, pattern }) =>
    [...text.matchAll(pattern)].map((match) => ({ type, start: match.index, end: match.index + match[0].length })),
  ).sort((left, right) => left.start - right.start);
  return phrases.filter((phrase, index) => phrases.slice(0, index).every((earlier) => earlier.end <= phrase.start));
}
