import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Queryable } from '../database/Database.js';
import type { NewRaceRow } from '../races/raceRows.js';
import { races } from '../races/tables.js';

const WRITABLE_COLUMNS = Object.entries(getTableColumns(races)).filter(([, column]) => !column.generated);
const RECORD_DEFINITION = sql.raw(WRITABLE_COLUMNS.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join());
const STORED_VALUES = WRITABLE_COLUMNS.map(([, column]) => column);
const NEW_VALUES = Object.fromEntries(WRITABLE_COLUMNS.map(([key]) => [key, sql.raw(`excluded.${toSnakeCase(key)}`)]));

/**
 * Inserts `rows`, replaces the stored races that differ and satisfy `isReplaceable`, and returns the count of both.
 * The rows travel as one JSON parameter, which is several times faster than a parameter for each value.
 */
export async function saveRaces(
  database: Queryable,
  rows: NewRaceRow[],
  isReplaceable: SQL = sql`true`,
): Promise<number> {
  const { rowCount } = await database
    .insert(races)
    .select(sql`SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS new_race(${RECORD_DEFINITION})`)
    .onConflictDoUpdate({
      target: races.id,
      set: NEW_VALUES,
      setWhere: sql`${isReplaceable} AND ${STORED_VALUES} IS DISTINCT FROM ${Object.values(NEW_VALUES)}`,
    });
  return rowCount ?? 0;
}
