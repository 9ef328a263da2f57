import { format, parseISO } from 'date-fns';

import type { Race } from '../races/raceSchemas.js';
import type { RaceActionType } from './actionPhrases.js';
import type { ChatContext, ChatResponse } from './chatTypes.js';
import { isRequestedEdition, keepNextEditions, matchRaces } from './matchRaces.js';
import { splitWords } from './normalizeText.js';
import type { RaceIntent } from './parseMessage.js';
import type { RaceFinder } from './raceFinder.js';
import { type RaceQuery, buildRaceQueries, getDistinctiveWords, isFillerWord } from './raceQuery.js';
import { NAME_CONNECTORS, OPTIONAL_WORDS } from './raceVocabulary.js';
import { scoreRace } from './scoreRace.js';

const MAX_CANDIDATE_COUNT = 3;

const MISSING_NAME_REPLIES: Record<RaceActionType, string> = {
  add: 'Which race? Give me its name or its town, like “add Manchester Marathon”.',
  drop: 'Which race? Give me its name, like “drop Manchester Marathon”.',
  register: 'Which race? Give me its name or its town, like “signed up for Berlin Marathon”.',
};
const NOT_TRACKED_REPLY = 'I can’t see that one on your list, so there’s nothing to drop.';
const NOT_FOUND_REPLY = 'I couldn’t find that race. Try one race at a time by its name or town, or look in Search.';

function describeProposal(type: RaceActionType, { name }: Race): string {
  if (type === 'add') return `Add ${name} to your races?`;
  if (type === 'drop') return `Drop ${name} from your races?`;
  return `Mark ${name} as registered? This only records your entry; you sign up with the organiser.`;
}

function isOpen(race: Race, today: string): boolean {
  return race.date >= today && !race.isCancelled;
}

function describeMissingEdition(races: [Race, ...Race[]], query: RaceQuery, today: string): string {
  const requestedRace = races.find((race) => isRequestedEdition(race, query));
  if (requestedRace?.isCancelled) return `${requestedRace.name} has been cancelled.`;
  if (requestedRace) return `${requestedRace.name} has already taken place.`;

  const nextRace = keepNextEditions(races.filter((race) => isOpen(race, today)))[0];
  if (!nextRace) return `I don’t have that date for ${races[0].name}.`;
  return `I don’t have that date. The next ${nextRace.name} is on ${format(parseISO(nextRace.date), 'd MMMM yyyy')}.`;
}

function proposeAction(type: RaceActionType, races: [Race, ...Race[]], context: ChatContext): ChatResponse {
  const [race] = races;
  if (races.length > 1) {
    const hint = races.length > MAX_CANDIDATE_COUNT ? ' If it isn’t here, give me more of its name.' : '';
    const candidates = races.slice(0, MAX_CANDIDATE_COUNT);
    return { text: `Which one do you mean?${hint}`, proposedAction: { type }, candidates };
  }
  if (type === 'add' && context.trackedRaceIds.includes(race.id))
    return { text: `${race.name} is already on your list.` };
  return { text: describeProposal(type, race), proposedAction: { type, raceId: race.id }, race };
}

function hasRaces(races: Race[]): races is [Race, ...Race[]] {
  return races.length > 0;
}

function answerMatches(
  type: RaceActionType,
  matches: [Race, ...Race[]],
  query: RaceQuery,
  context: ChatContext,
): ChatResponse {
  const editions = matches.filter((race) => isRequestedEdition(race, query));
  if (type === 'drop') return hasRaces(editions) ? proposeAction(type, editions, context) : { text: NOT_TRACKED_REPLY };

  const openEditions = editions.filter((race) => isOpen(race, context.today));
  const trackedEditions = openEditions.filter((race) => context.trackedRaceIds.includes(race.id));
  const races = type === 'register' && hasRaces(trackedEditions) ? trackedEditions : keepNextEditions(openEditions);
  if (hasRaces(races)) return proposeAction(type, races, context);
  return { text: describeMissingEdition(matches, query, context.today) };
}

async function findMatches(
  query: RaceQuery,
  trackedRaces: Race[],
  context: ChatContext,
  raceFinder: RaceFinder,
): Promise<Race[]> {
  for await (const catalogRaces of raceFinder.findSimilarRaces(query, context.today)) {
    const racesById = new Map([...trackedRaces, ...catalogRaces].map((race) => [race.id, race]));
    const matches = matchRaces([...racesById.values()], query, context);
    if (matches.length > 0) return matches;
  }
  return [];
}

export async function answerRaceIntent(
  intent: RaceIntent,
  context: ChatContext,
  raceFinder: RaceFinder,
): Promise<ChatResponse> {
  const { type } = intent;
  const queries = buildRaceQueries(intent, context.today).filter(({ words }) =>
    words.some((word) => !OPTIONAL_WORDS.has(word)),
  );
  const trackedRaces = type === 'add' ? [] : await raceFinder.findRacesByIds(context.trackedRaceIds);

  for (const query of queries) {
    // "The half" can single out one of the athlete's own races, but not one of the catalog's.
    const isTrackedOnly = type === 'drop' || getDistinctiveWords(query).length === 0;
    const matches = isTrackedOnly
      ? matchRaces(trackedRaces, query, context)
      : await findMatches(query, trackedRaces, context, raceFinder);
    if (hasRaces(matches)) return answerMatches(type, matches, query, context);
  }

  if (type === 'drop' && queries.length > 0) return { text: NOT_TRACKED_REPLY };
  const hasName = queries.some((query) => getDistinctiveWords(query).length > 0);
  return { text: hasName ? NOT_FOUND_REPLY : MISSING_NAME_REPLIES[type] };
}

/** Offers to add a race when the message is its full name and nothing else, as in "trafford ten k". */
export async function answerRaceName(
  text: string,
  context: ChatContext,
  raceFinder: RaceFinder,
): Promise<ChatResponse | undefined> {
  if (splitWords(text).some((word) => isFillerWord(word) && !NAME_CONNECTORS.has(word))) return undefined;

  const [query] = buildRaceQueries(
    { type: 'add', textBefore: '', textAfter: text, isAboutSender: true },
    context.today,
  );
  if (!query || getDistinctiveWords(query).length === 0) return undefined;

  const matches = await findMatches(query, [], context, raceFinder);
  const namedRaces = matches.filter((race) => scoreRace(race, query.words)?.isFullName);
  return hasRaces(namedRaces) ? answerMatches('add', namedRaces, query, context) : undefined;
}
