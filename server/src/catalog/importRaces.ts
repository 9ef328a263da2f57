import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';

import { releaseAllHeldMatches } from '../alerts/releaseHeldMatches.js';
import type { Database, Queryable } from '../database/Database.js';
import type { NewRaceRow } from '../races/raceRows.js';
import { races } from '../races/tables.js';
import type { CatalogRace } from './catalogRace.js';
import { changeCatalog } from './changeCatalog.js';
import { saveRaces } from './saveRaces.js';

const BATCH_SIZE = 1000;
const ANALYZE_THRESHOLD = 1000;

export interface ImportSummary {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
}

type CatalogRaces = Iterable<CatalogRace> | AsyncIterable<CatalogRace>;

/** Rolls back the transaction of a dry run. */
class DryRunRollback extends Error {
  constructor(readonly summary: ImportSummary) {
    super('Dry run');
  }
}

async function* splitIntoBatches(catalogRaces: CatalogRaces): AsyncGenerator<CatalogRace[]> {
  let batch: CatalogRace[] = [];
  for await (const race of catalogRaces) {
    batch.push(race);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** The stored fields that an import file can leave out. */
async function readDescriptions(transaction: Queryable, raceIds: string[]): Promise<Partial<NewRaceRow>[]> {
  const { id, seriesId, city, countryCode, websiteUrl, coursePath } = races;
  // LIMIT forces one index lookup per id. With `id = ANY(…)`, PostgreSQL scans the growing table for each batch.
  const { rows } = await transaction.execute<Partial<NewRaceRow>>(sql`
    SELECT description.* FROM unnest(${sql.param(raceIds)}::text[]) AS race_id, LATERAL (
      SELECT ${id}, ${seriesId} AS "seriesId", ${city}, ${countryCode} AS "countryCode", ${websiteUrl} AS "websiteUrl",
        ${coursePath} AS "coursePath"
      FROM ${races} WHERE ${id} = race_id LIMIT 1) AS description`);
  return rows;
}

async function saveBatch(transaction: Queryable, batch: CatalogRace[], summary: ImportSummary): Promise<void> {
  const raceIds = batch.map((race) => race.id);
  const storedDescriptions = await readDescriptions(transaction, raceIds);
  const descriptionsById = new Map(storedDescriptions.map((description) => [description.id, description]));

  const rows = batch.map(({ surface, ...fields }) => ({
    ...descriptionsById.get(fields.id),
    ...fields,
    ...surface,
    isEstimated: false,
  }));
  const savedCount = await saveRaces(transaction, rows);
  const addedCount = batch.length - descriptionsById.size;
  summary.addedCount += addedCount;
  summary.changedCount += savedCount - addedCount;
  summary.unchangedCount += batch.length - savedCount;
}

async function saveBatches(transaction: Queryable, catalogRaces: CatalogRaces): Promise<ImportSummary> {
  const summary = { addedCount: 0, changedCount: 0, unchangedCount: 0 };
  // The stream parses the next batch while PostgreSQL writes the current one.
  const batches: AsyncIterable<CatalogRace[]> = Readable.from(splitIntoBatches(catalogRaces), { highWaterMark: 1 });
  for await (const batch of batches) await saveBatch(transaction, batch, summary);
  return summary;
}

/** Saves the races and matches alerts in one transaction, then sends the matches that monthly limits allow. */
export async function importRaces(database: Database, catalogRaces: CatalogRaces, now: Date): Promise<ImportSummary> {
  const summary = await changeCatalog(database, now, async (transaction) => {
    const counts = await saveBatches(transaction, catalogRaces);
    // Matching and searches would otherwise be planned for the previous table size.
    if (counts.addedCount >= ANALYZE_THRESHOLD) await transaction.execute(sql`ANALYZE ${races}`);
    return counts;
  });
  await releaseAllHeldMatches(database, now);
  return summary;
}

/** Returns the summary that `importRaces` would, and saves nothing. */
export function previewImport(database: Database, catalogRaces: CatalogRaces, now: Date): Promise<ImportSummary> {
  return changeCatalog(database, now, async (transaction) => {
    throw new DryRunRollback(await saveBatches(transaction, catalogRaces));
  }).catch((error: unknown) => {
    if (error instanceof DryRunRollback) return error.summary;
    throw error;
  });
}
