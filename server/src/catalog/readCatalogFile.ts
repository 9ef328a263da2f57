import { stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { CatalogFileError } from './CatalogFileError.js';
import {
  type CatalogRace,
  type CatalogRecord,
  type CatalogSource,
  type RecordIssue,
  catalogRaceSchema,
} from './catalogRace.js';
import { readCsvCatalog } from './readCsvCatalog.js';
import { readJsonCatalog } from './readJsonCatalog.js';

const BYTES_PER_MB = 1_000_000;
const MAX_FILE_MB = 40;
const MAX_RECEIVED_LENGTH = 80;

interface CatalogFile {
  /** Streams the valid races. If any row is invalid, it throws a CatalogFileError after the last row. */
  races: AsyncIterable<CatalogRace>;
  ignoredColumns: CatalogSource['ignoredColumns'];
}

function describeIssue({ field, reason, received }: RecordIssue, rowNumber: number): string {
  const receivedText = received === null || received === undefined ? 'no value' : JSON.stringify(received);
  return `Invalid ${field} in row ${rowNumber}: ${reason}, received ${receivedText.slice(0, MAX_RECEIVED_LENGTH)}`;
}

function validateRecord(record: CatalogRecord): { race?: CatalogRace; issues: RecordIssue[] } {
  const result = catalogRaceSchema.safeParse(record.value, { reportInput: true });
  const issues = [...record.issues];
  for (const issue of result.error?.issues ?? []) {
    const field = issue.path.join('.') || 'race';
    if (issues.some((other) => other.field === field)) continue;
    issues.push({ field, reason: issue.message, received: issue.input });
  }
  return { race: result.data, issues };
}

async function* validateRecords(records: AsyncIterable<CatalogRecord>): AsyncGenerator<CatalogRace> {
  const problems: string[] = [];
  const rowNumbersById = new Map<string, number>();
  try {
    for await (const record of records) {
      const { race, issues } = validateRecord(record);
      if (race && rowNumbersById.has(race.id)) {
        issues.push({ field: 'id', reason: `duplicate of row ${rowNumbersById.get(race.id)}`, received: race.id });
      } else if (race) {
        rowNumbersById.set(race.id, record.rowNumber);
      }
      problems.push(...issues.map((issue) => describeIssue(issue, record.rowNumber)));
      if (race && problems.length === 0) yield race;
    }
  } catch (error) {
    if (!(error instanceof CatalogFileError)) throw error;
    problems.push(...error.problems);
  }
  if (problems.length > 0) throw new CatalogFileError(problems);
  if (rowNumbersById.size === 0) throw new CatalogFileError(['Invalid file: expected at least one race, received 0']);
}

async function checkFileSize(filePath: string): Promise<void> {
  const stats = await stat(filePath).catch((error: NodeJS.ErrnoException) => {
    throw new CatalogFileError([`Cannot read file ${filePath}: ${error.code}`]);
  });
  if (!stats.isFile()) throw new CatalogFileError([`Cannot read file ${filePath}: expected a regular file`]);
  if (stats.size > MAX_FILE_MB * BYTES_PER_MB) {
    throw new CatalogFileError([
      `Invalid file size: expected at most ${MAX_FILE_MB} MB, received ${stats.size} bytes (split the file)`,
    ]);
  }
}

/** Reads a `.json` file as JSON and any other file as CSV. */
export async function readCatalogFile(filePath: string): Promise<CatalogFile> {
  await checkFileSize(filePath);
  const readSource = extname(filePath).toLowerCase() === '.json' ? readJsonCatalog : readCsvCatalog;
  const { records, ignoredColumns } = await readSource(filePath);
  return { races: validateRecords(records), ignoredColumns };
}
