import { and, desc, gte, inArray, or, sql, type SQL } from 'drizzle-orm';

import { runTransaction, type Database } from '../database/Database.js';
import { addCalendarMonths } from '../dates/calendarDate.js';
import { buildRelevanceOrder, findRaces, findRacesByText } from '../races/findRaces.js';
import type { Race } from '../races/raceSchemas.js';
import { races } from '../races/tables.js';
import { getDistinctiveWords, type RaceQuery } from './raceQuery.js';

const MAX_RACE_COUNT = 300;
const MAX_NAME_WORD_COUNT = 15;
// Low enough for two swapped letters in a short word ("lodnon"). `scoreRace` rejects what is merely similar.
const MIN_WORD_SIMILARITY = 0.25;
// Recent editions let the reply say that a race has taken place.
const PAST_MONTH_COUNT = 3;

export interface RaceFinder {
  findRacesByIds(ids: string[]): Promise<Race[]>;
  /** Yields the races that may match `query`: first a narrow set, then, if still asked, a wider and slower one. */
  findSimilarRaces(query: RaceQuery, today: string): AsyncIterable<Race[]>;
}

function findRacesWithAnyWord(database: Database, words: string[], where: SQL): Promise<Race[]> {
  const similarities = words.map((word) => sql`word_similarity(${word}, ${races.searchText})`);
  return runTransaction(database, async (transaction) => {
    await transaction.execute(
      sql`SELECT set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
    );
    return findRaces(transaction, {
      where: and(where, or(...words.map((word) => sql`${word} <% ${races.searchText}`))),
      orderBy: [desc(sql.join(similarities, sql` + `)), races.date],
      limit: MAX_RACE_COUNT,
    });
  });
}

export function createRaceFinder(database: Database): RaceFinder {
  return {
    findRacesByIds: (ids) =>
      findRaces(database, { where: inArray(races.id, ids), orderBy: [races.date], limit: ids.length }),

    async *findSimilarRaces(query, today) {
      if (query.words.length > MAX_NAME_WORD_COUNT) return;

      const words = getDistinctiveWords(query);
      const where = gte(races.date, addCalendarMonths(today, -PAST_MONTH_COUNT));
      const orderBy = [...buildRelevanceOrder(query.words.join(' ')), races.date];
      yield await findRacesByText(database, words.join(' '), { where, orderBy, limit: MAX_RACE_COUNT });
      yield await findRacesWithAnyWord(database, words, where);
    },
  };
}
