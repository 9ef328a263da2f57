import { format, parseISO } from 'date-fns';

import type { Race } from '../races/raceSchemas.js';
import type { RaceActionType } from './actionPhrases.js';
import type { ChatContext, ChatResponse } from './chatTypes.js';
import { isRequestedEdition, keepNextEditions, matchRaces, preferNameMatches } from './matchRaces.js';
import { splitWords } from './normalizeText.js';
import type { RaceIntent } from './parseMessage.js';
import type { RaceFinder } from './raceFinder.js';
import { type RaceQuery, buildRaceQueries, getDistinctiveWords } from './raceQuery.js';
import { NAME_CONNECTORS, isFillerWord } from './raceVocabulary.js';
import { scoreRace } from './scoreRace.js';

const MAX_CANDIDATE_COUNT = 3;

const MISSING_NAME_REPLIES: Record<RaceActionType, string> = {
  add: 'Which race? Give me its name or its town, like “add Manchester Marathon”.',
  drop: 'Which race? Give me its name, like “drop Manchester Marathon”.',
  register: 'Which race? Give me its name or its town, like “signed up for Berlin Marathon”.',
};
const NOT_TRACKED_REPLY =
  'I can’t see that one on your list, so there’s nothing to drop. If it’s in Races, send “drop” and just its name.';
const SEVERAL_RACES_REPLY = 'One race at a time, please. Send the first and we’ll take it from there.';
const SEARCH_HINT = 'Search has others like it.';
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
  if (requestedRace?.isCancelled) return `${requestedRace.name} has been cancelled. ${SEARCH_HINT}`;
  if (requestedRace) return `${requestedRace.name} has already taken place. ${SEARCH_HINT}`;

  const nextRace = keepNextEditions(races.filter((race) => isOpen(race, today)))[0];
  if (!nextRace) return `I don’t have that date for ${races[0].name}. ${SEARCH_HINT}`;
  const nextDate = format(parseISO(nextRace.date), 'd MMMM yyyy');
  return `I don’t have that date. The next ${nextRace.name} is on ${nextDate}. For that one, leave the date out.`;
}

function proposeAction(
  type: RaceActionType,
  races: [Race, ...Race[]],
  query: RaceQuery,
  context: ChatContext,
): ChatResponse {
  const [race] = races;
  if (races.length > 1) {
    const hint = races.length > MAX_CANDIDATE_COUNT ? ' If it isn’t here, give me more of its name.' : '';
    const candidates = races.slice(0, MAX_CANDIDATE_COUNT);
    return { text: `Which one do you mean?${hint}`, proposedAction: { type }, candidates };
  }
  if (type === 'add' && context.trackedRaceIds.includes(race.id))
    return { text: `${race.name} is already on your list. You’ll find it in Races.` };

  const caveat = scoreRace(race, query.words)?.inexactWordCount ? 'This is the closest name I have. ' : '';
  return { text: caveat + describeProposal(type, race), proposedAction: { type, raceId: race.id }, race };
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
  const isTracked = (race: Race): boolean => context.trackedRaceIds.includes(race.id);
  const editions = matches.filter((race) => isRequestedEdition(race, query));
  if (type === 'drop') {
    const races = preferNameMatches(editions, query);
    return hasRaces(races) ? proposeAction(type, races, query, context) : { text: NOT_TRACKED_REPLY };
  }

  const openEditions = editions.filter((race) => isOpen(race, context.today));
  const trackedEditions = type === 'register' ? preferNameMatches(openEditions, query).filter(isTracked) : [];
  const races = hasRaces(trackedEditions) ? trackedEditions : keepNextEditions(openEditions);
  if (hasRaces(races)) return proposeAction(type, races, query, context);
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
  const { queries, nextListItem } = buildRaceQueries(intent, context.today);
  const trackedRaces = type === 'add' ? [] : await raceFinder.findRacesByIds(context.trackedRaceIds);
  const findActionMatches = async (query: RaceQuery): Promise<Race[]> => {
    // "The half" can single out one of the athlete's own races, but not one of the catalog's.
    const isTrackedOnly = type === 'drop' || getDistinctiveWords(query).length === 0;
    return isTrackedOnly
      ? matchRaces(trackedRaces, query, context)
      : findMatches(query, trackedRaces, context, raceFinder);
  };

  for (const query of queries) {
    const matches = await findActionMatches(query);
    if (!hasRaces(matches)) continue;

    const otherMatches = nextListItem ? await findActionMatches(nextListItem) : [];
    const hasSecondRace =
      hasRaces(otherMatches) && !otherMatches.some(({ id }) => matches.some((race) => race.id === id));
    return hasSecondRace ? { text: SEVERAL_RACES_REPLY } : answerMatches(type, matches, query, context);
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

  const intent = { type: 'add', textBefore: '', textAfter: text, isAboutSender: true } as const;
  const [query] = buildRaceQueries(intent, context.today).queries;
  if (!query || getDistinctiveWords(query).length === 0) return undefined;

  const matches = await findMatches(query, [], context, raceFinder);
  const namedRaces = matches.filter((race) => scoreRace(race, query.words)?.isFullName);
  return hasRaces(namedRaces) ? answerMatches('add', namedRaces, query, context) : undefined;
}
