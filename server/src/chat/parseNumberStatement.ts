import type { Sport } from '../races/raceSchemas.js';
import type { FitnessNumberKind, UnitSystem } from './chatTypes.js';
import { CLAUSE_BOUNDARY } from './findRefusal.js';
import { createPhrasePattern, splitWords } from './normalizeText.js';
import { isStatementWord } from './numberVocabulary.js';
import { getKmPerUnit } from './units.js';

export interface StatedNumber {
  kind: FitnessNumberKind;
  /** Seconds per km, watts or km. */
  value: number;
  sport: Sport;
  /** The units of the message, which the reply repeats. */
  unitSystem: UnitSystem;
}

export type NumberProblem = 'severalNumbers' | 'unclearValue' | 'otherPace' | 'otherPower' | 'unfinishedWeek';

const MINUTES = '(?:m|mins?|minutes?)';
const POWER_WORD = createPhrasePattern(['power|watts?|(?<=\\d )w']);
const POWER_DURATIONS: [FitnessNumberKind, RegExp][] = [
  ['power5s', createPhrasePattern(['5 (?:s|secs?|seconds?)'])],
  ['power1m', createPhrasePattern([`(?:1|a) ${MINUTES}`, '60 (?:s|secs?|seconds?)'])],
  ['power5m', createPhrasePattern([`5 ${MINUTES}`])],
  ['power20m', createPhrasePattern([`20 ${MINUTES}`])],
  ['power60m', createPhrasePattern([`60 ${MINUTES}`, '(?:1 )?(?:h|hr|hour)'])],
];
const FTP = createPhrasePattern(['f ?t ?p', 'threshold power']);
const PACE = createPhrasePattern(['pace', 'threshold(?! power)']);
const LONGEST = createPhrasePattern(['longest', 'long (?:run|ride|session)']);
const WEEKLY = createPhrasePattern([
  'weekly',
  'mileage',
  '(?:a|per|each|every|last|this|km|k|miles?|mi) weeks?',
  'mpw',
]);
// Separates "ran 40k last week" from "entered the Leeds 10K last week".
const TRAINING_VOLUME = createPhrasePattern([
  'weekly|mileage|mpw|got \\d+|ran|rode|did|cycled|covered|logged|averag\\w+|(?:a|per|each|every) week|^last weeks?|^\\d+',
]);

const MILES = createPhrasePattern(['miles?|mi|milers?|mpw']);
const KILOMETRES = createPhrasePattern(['k|kms?|kays?|kilomet(?:er|re)s?']);
const THRESHOLD = /\bthreshold\b/;
/** Marks the report of one session, whose pace is not the threshold pace. */
const SESSION = createPhrasePattern(['ran|run|did|held|was|today|yesterday|morning']);
const SINGLE_SESSION = /\b(?:a|the) \d[\d.]* \w+ last week\b/;
const PRESENT_TIME = createPhrasePattern(['so far|these days|at the moment|right now|this (?:year|season|month)'], 'g');
const NOT_A_CURRENT_VALUE = createPhrasePattern([
  '(?:up|down) \\d+|goal|target|want(?! to (?:set|update|change))|need(?! to (?:set|update|change))|next|tomorrow|ago|years?',
]);
const STATEMENT_BOUNDARY = new RegExp(`${CLAUSE_BOUNDARY.source}|\\b(?:and|i|my|after)\\b`);
const RIDE = createPhrasePattern(['rides?|rode|riding|bike|biked|cycle|cycled|cycling']);
const RUN = createPhrasePattern(['runs?|ran|running']);
const NUMBER = /\d+(?:[.,:]\d+)*/g;

/** Returns the numbers that a normalized message is about. "power" stands for an unsupported duration. */
export function findNumberKinds(text: string): (FitnessNumberKind | 'power')[] {
  if (!/\d/.test(text)) return [];

  const kinds: (FitnessNumberKind | 'power')[] = [];
  const hasPowerWord = POWER_WORD.test(text);
  const durationKinds = POWER_DURATIONS.filter(([, pattern]) => pattern.test(text)).map(([kind]) => kind);
  if (FTP.test(text) || (hasPowerWord && THRESHOLD.test(text))) kinds.push('power60m');
  else if (hasPowerWord && durationKinds.length === 0) kinds.push('power');
  if (hasPowerWord) kinds.push(...durationKinds);
  if (hasPowerWord ? /\bpace\b/.test(text) : PACE.test(text)) kinds.push('thresholdPace');

  if (LONGEST.test(text)) kinds.push('longestKm');
  else if (WEEKLY.test(text) && TRAINING_VOLUME.test(text)) kinds.push('weeklyKm');
  return [...new Set(kinds)];
}

/** Removes the previous value from "from 250 to 260". */
function removePreviousValue(text: string): string {
  return text.replace(/\bfrom \d[\d.,:]*/, '');
}

/** Any unknown word beside the number or its name can change the meaning, as in "easy pace" or "longest swim". */
function hasUnknownWord(text: string, kind: FitnessNumberKind): boolean {
  return text
    .split(STATEMENT_BOUNDARY)
    .filter((clause) => [/\d/, FTP, PACE, POWER_WORD, LONGEST, WEEKLY].some((pattern) => pattern.test(clause)))
    .flatMap(splitWords)
    .some((word) => !isStatementWord(word, kind));
}

function parsePaceSec(text: string): number | undefined {
  const numbers = (text.match(NUMBER) ?? []).join(':');
  // Keypads and dictation also write 4:50 as "4.50" or "450". "4.5" could be 4:30 or 4:50.
  const match = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(numbers);
  // A whole number is a pace only as "5 minutes" or "5 per km". In "did 5 miles at threshold" it is a session's length.
  if (!match || (!match[2] && (SESSION.test(text) || /\d (?:k|km|mi|miles?)\b/.test(text)))) return undefined;
  return Number(match[1]) * 60 + Number(match[2] ?? 0);
}

function parseAmount(text: string): number | undefined {
  const numbers = (text.match(NUMBER) ?? []).join(' ');
  // "two sixty" arrives as "2 60".
  if (/^\d \d\d$|^\d,\d{3}$/.test(numbers)) return Number(numbers.replace(/[ ,]/, ''));
  return /^\d+(?:[.,]\d+)?$/.test(numbers) ? Number(numbers.replace(',', '.')) : undefined;
}

function findUnitSystem(text: string, defaultUnitSystem: UnitSystem): UnitSystem {
  if (MILES.test(text)) return 'imperial';
  return KILOMETRES.test(text) ? 'metric' : defaultUnitSystem;
}

function findSport(text: string, defaultSport: Sport): Sport {
  if (RIDE.test(text)) return 'ride';
  return RUN.test(text) ? 'run' : defaultSport;
}

export function parseNumberStatement(
  statement: string,
  defaults: { sport: Sport; unitSystem: UnitSystem },
): StatedNumber | NumberProblem {
  const [kind, ...otherKinds] = findNumberKinds(statement);
  if (!kind || otherKinds.length > 0) return 'severalNumbers';
  if (kind === 'power') return 'otherPower';
  if (kind === 'weeklyKm' && /\bthis week\b/.test(statement)) return 'unfinishedWeek';
  if (kind === 'weeklyKm' && SINGLE_SESSION.test(statement)) return 'unclearValue';

  const durationPattern = POWER_DURATIONS.find(([durationKind]) => durationKind === kind)?.[1];
  const currentStatement = removePreviousValue(statement).replace(PRESENT_TIME, '');
  const text = durationPattern ? currentStatement.replace(durationPattern, '') : currentStatement;
  if (NOT_A_CURRENT_VALUE.test(text)) return 'unclearValue';
  if (hasUnknownWord(text, kind)) return kind === 'thresholdPace' ? 'otherPace' : 'unclearValue';

  const unitSystem = findUnitSystem(text, defaults.unitSystem);
  const kmPerUnit = getKmPerUnit(unitSystem);
  if (kind === 'thresholdPace') {
    if (SESSION.test(text) && !THRESHOLD.test(text)) return 'otherPace';
    const paceSec = parsePaceSec(text);
    return paceSec === undefined ? 'unclearValue' : { kind, value: paceSec / kmPerUnit, sport: 'run', unitSystem };
  }

  const amount = parseAmount(text);
  if (amount === undefined) return 'unclearValue';
  if (durationPattern) return { kind, value: amount, sport: 'ride', unitSystem };
  return { kind, value: amount * kmPerUnit, sport: findSport(text, defaults.sport), unitSystem };
}
