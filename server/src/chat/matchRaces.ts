import type { Race } from '../races/raceSchemas.js';
import type { ChatContext } from './chatTypes.js';
import { normalizeText, splitWords } from './normalizeText.js';
import type { RaceQuery } from './raceQuery.js';
import { type RaceScore, scoreRace } from './scoreRace.js';

// Races closer than about this many degrees rank ahead of their namesakes elsewhere.
const NEARBY_DEGREES = 5;
const RIDE_WORDS = ['ride', 'sportive', 'bike', 'cycle', 'cycling'];
const RUN_WORDS = ['run', 'running'];

/** Keeps the scores that satisfy the predicate, or all of them when none does. */
function preferScores(scores: RaceScore[], predicate: (score: RaceScore) => boolean): RaceScore[] {
  const preferredScores = scores.filter(predicate);
  return preferredScores.length > 0 ? preferredScores : scores;
}

function isNearby({ lat, lon }: Race, context: ChatContext): boolean {
  if (context.lat === undefined || context.lon === undefined) return false;
  return Math.hypot(lat - context.lat, lon - context.lon) < NEARBY_DEGREES;
}

function compareScores(left: RaceScore, right: RaceScore, context: ChatContext): number {
  return (
    Number(right.race.sport === context.sport) - Number(left.race.sport === context.sport) ||
    Number(isNearby(right.race, context)) - Number(isNearby(left.race, context)) ||
    right.nameMatchCount - left.nameMatchCount ||
    left.race.date.localeCompare(right.race.date) ||
    left.race.id.localeCompare(right.race.id)
  );
}

export function isRequestedEdition({ date }: Race, { year, month }: RaceQuery): boolean {
  return (!year || Number(date.slice(0, 4)) === year) && (!month || Number(date.slice(5, 7)) === month);
}

/** Keeps the soonest of the editions that share a series or, without one, a name and city. */
export function keepNextEditions(races: Race[]): Race[] {
  const getSeriesKey = (race: Race): string => race.seriesId ?? `${race.name}\n${race.city}\n${race.distanceKm}`;
  return races.filter(
    (race) => !races.some((other) => other.date < race.date && getSeriesKey(other) === getSeriesKey(race)),
  );
}

/** Keeps the races with the most query words in their name: "London" is London Marathon before any race in London. */
export function preferNameMatches(races: Race[], { words }: RaceQuery): Race[] {
  const scores = races.flatMap((race) => scoreRace(race, words) ?? []);
  const maxNameMatchCount = Math.max(...scores.map((score) => score.nameMatchCount));
  return scores.filter((score) => score.nameMatchCount === maxNameMatchCount).map(({ race }) => race);
}

/** Returns the races that fit the query's words equally well, all editions included, most likely first. */
export function matchRaces(races: Race[], { words, requiredWord }: RaceQuery, context: ChatContext): Race[] {
  let scores = races
    .filter(({ name }) => !requiredWord || splitWords(normalizeText(name)).includes(requiredWord))
    .flatMap((race) => scoreRace(race, words) ?? []);
  const minInexactWordCount = Math.min(...scores.map((score) => score.inexactWordCount));
  scores = scores.filter((score) => score.inexactWordCount === minInexactWordCount);
  scores = preferScores(scores, (score) => score.isFullName);
  if (words.some((word) => RIDE_WORDS.includes(word)))
    scores = preferScores(scores, ({ race }) => race.sport === 'ride');
  if (words.some((word) => RUN_WORDS.includes(word))) scores = preferScores(scores, ({ race }) => race.sport === 'run');
  return scores.sort((left, right) => compareScores(left, right, context)).map(({ race }) => race);
}
