import { readFile } from 'node:fs/promises';
import { CatalogFileError } from './CatalogFileError.js';
import { type CatalogRecord, type CatalogSource, catalogRaceSchema } from './catalogRace.js';
import { parseDateCell } from './parseCell.js';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new CatalogFileError([`Invalid JSON: expected a UTF-8 array of races (${error.message})`]);
  }
}

function getRaceList(document: unknown): unknown[] {
  if (Array.isArray(document)) return document;
  return isObject(document) && Array.isArray(document.races) ? document.races : [document];
}

function convertValue(value: unknown, rowNumber: number): CatalogRecord {
  if (!isObject(value) || typeof value.date !== 'string') return { rowNumber, value, issues: [] };

  const date = parseDateCell(value.date.trim());
  if ('value' in date) return { rowNumber, value: { ...value, date: date.value }, issues: [] };
  return { rowNumber, value, issues: [{ field: 'date', reason: date.ambiguity, received: value.date }] };
}

function* convertValues(values: unknown[]): Generator<CatalogRecord> {
  for (const [index, value] of values.entries()) yield convertValue(value, index + 1);
}

function findIgnoredProperties(values: unknown[]): string[] {
  const properties = new Set<string>();
  for (const value of values.filter(isObject)) {
    for (const property of Object.keys(value)) properties.add(property);
  }
  return [...properties].filter((property) => !Object.hasOwn(catalogRaceSchema.shape, property));
}

/** Reads an array of races, an object with a `races` array, or one race. */
export async function readJsonCatalog(filePath: string): Promise<CatalogSource> {
  const values = getRaceList(parseJson(new TextDecoder().decode(await readFile(filePath))));
  return { records: convertValues(values), ignoredColumns: findIgnoredProperties(values) };
}
