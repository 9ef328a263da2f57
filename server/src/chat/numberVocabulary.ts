import type { FitnessNumberKind } from './chatTypes.js';
import { createWordSet } from './normalizeText.js';

const SHARED_WORDS = createWordSet(
  ', ? a an the to of at in on for per with as it its thats im ive me is am are was be has have been got',
  'please thanks thank you cheers hi hey ok okay um uh er well yes just only now currently actually finally',
  'new current latest best max recent updated about around roughly approx approximately like',
  'set update change make put log record save enter correct want need did do done hit held hold managed reached',
  'went gone up down dropped rose increased improved fell came back out tested test says',
  'today yesterday morning last week weekend month monday tuesday wednesday thursday friday saturday sunday',
  'run runs ran running ride rides rode riding bike biked cycle cycled cycling',
);
const DISTANCE_UNITS = 'k km kms kay kays kilometer kilometers kilometre kilometres mi mile miles';

const PACE_WORDS = createWordSet(
  DISTANCE_UNITS,
  'pace threshold thresholds lactate lt m min mins minute minutes s sec secs second seconds flat',
);
const POWER_WORDS = createWordSet('ftp ftps f t p functional threshold power peak sprint ramp w watt watts');
const DISTANCE_WORDS = createWordSet(
  DISTANCE_UNITS,
  'longest long session miler weekly weeks each every mileage mpw distance volume training total',
  'average averaged averaging usually normally doing covered logged',
);

/** Tests whether `word` can stand in the statement of a number of this kind without changing its meaning. */
export function isStatementWord(word: string, kind: FitnessNumberKind): boolean {
  if (/^\d/.test(word) || SHARED_WORDS.has(word)) return true;
  if (kind === 'thresholdPace') return PACE_WORDS.has(word);
  return kind === 'weeklyKm' || kind === 'longestKm' ? DISTANCE_WORDS.has(word) : POWER_WORDS.has(word);
}
