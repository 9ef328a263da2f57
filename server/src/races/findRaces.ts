import { and, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { runTransaction, type Database, type Queryable } from '../database/Database.js';
import { raceColumns, toRace, type RaceRow } from './raceRows.js';
import type { Race } from './raceSchemas.js';
import { races } from './tables.js';
import { buildExactCondition, listFuzzyConditions, splitIntoTokens } from './textConditions.js';

const MIN_WORD_SIMILARITY = 0.4;

interface RaceSelection {
  where: SQL | undefined;
  orderBy: SQLWrapper[];
  limit: number;
}

const selectList = sql.raw(
  Object.keys(raceColumns)
    .map((name) => `${toSnakeCase(name)} AS "${name}"`)
    .join(', '),
);

/** Uses the driver's rows directly, because Drizzle's mapping of each cell dominates the time of a search. */
export async function findRaces(database: Queryable, { where, orderBy, limit }: RaceSelection): Promise<Race[]> {
  const { rows } = await database.execute<RaceRow>(
    sql`SELECT ${selectList} FROM ${races} WHERE ${where ?? true} ORDER BY ${sql.join(orderBy, sql`, `)} LIMIT ${limit}`,
  );
  return rows.map(toRace);
}

/** `orderBy` terms that put the closest match of `text` first. */
export function buildRelevanceOrder(text: string): SQL[] {
  return [
    desc(sql`word_similarity(normalize_search_text(${text}), ${races.searchText})`),
    desc(sql`similarity(normalize_search_text(${text}), normalize_search_text(${races.name}))`),
  ];
}

/**
 * Finds the races that match every token of `text`, ignoring case, accents and apostrophes. If there is none, tokens
 * may contain typos. Similarity of the whole phrase would match "tokyo marathon" to every marathon.
 */
export async function findRacesByText(database: Database, text: string, selection: RaceSelection): Promise<Race[]> {
  const tokens = splitIntoTokens(text);
  if (tokens.length === 0) return [];

  const exactCondition = and(selection.where, ...tokens.map(buildExactCondition));
  const exactMatches = await findRaces(database, { ...selection, where: exactCondition });
  if (exactMatches.length > 0) return exactMatches;

  return runTransaction(database, async (transaction) => {
    // The `<%` operator uses the trigram index, but takes its threshold only from this setting.
    await transaction.execute(
      sql`SELECT set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
    );
    for (const condition of listFuzzyConditions(tokens)) {
      const matches = await findRaces(transaction, { ...selection, where: and(selection.where, condition) });
      if (matches.length > 0) return matches;
    }
    return [];
  });
}
