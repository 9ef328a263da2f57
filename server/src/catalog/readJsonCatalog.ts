import { readFile } from 'node:fs/promises';
import { CatalogFileError } from './CatalogFileError.js';
import { type CatalogRecord, type CatalogSource, type RecordIssue, catalogRaceSchema } from './catalogRace.js';
import { CSV_COLUMNS, parseColumnValue } from './csvColumns.js';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new CatalogFileError([`Invalid JSON: expected a UTF-8 array of races (${error.message.replace(/\s+/g, ' ')})`]);
  }
}

function getRaceList(document: unknown): unknown[] {
  if (Array.isArray(document)) return document;
  return isObject(document) && Array.isArray(document.races) ? document.races : [document];
}

/** Converters from spreadsheets write every value as a string, so strings are read like CSV cells. */
function parseStringValues(values: Record<string, unknown>, issues: RecordIssue[]): Record<string, unknown> {
  const parsedValues = { ...values };
  for (const column of CSV_COLUMNS) {
    const text = values[column.field];
    if (typeof text === 'string') parsedValues[column.field] = parseColumnValue(column, text.trim(), '.', issues);
  }
  if (isObject(values.surface)) parsedValues.surface = parseStringValues(values.surface, issues);
  return parsedValues;
}

function convertValue(value: unknown, rowNumber: number): CatalogRecord {
  const issues: RecordIssue[] = [];
  return { rowNumber, value: isObject(value) ? parseStringValues(value, issues) : value, issues };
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
