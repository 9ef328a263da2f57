import type { Database } from '../database/Database.js';
import { getEarliestToday } from '../dates/calendarDate.js';
import type { SearchQuery, SearchResponse } from './contract.js';
import { findRaces, findRacesByText } from './findRaces.js';
import { buildFilterCondition } from './raceConditions.js';
import { races } from './tables.js';

const MAX_RESULT_COUNT = 5000;

export async function searchRaces(database: Database, query: SearchQuery, now: Date): Promise<SearchResponse> {
  const selection = {
    where: buildFilterCondition({ ...query, dateFrom: query.dateFrom ?? getEarliestToday(now) }),
    orderBy: [races.date, races.id],
    limit: MAX_RESULT_COUNT + 1,
  };

  const text = query.query?.trim();
  const matches = text ? await findRacesByText(database, text, selection) : await findRaces(database, selection);
  return { races: matches.slice(0, MAX_RESULT_COUNT), isTruncated: matches.length > MAX_RESULT_COUNT };
}
