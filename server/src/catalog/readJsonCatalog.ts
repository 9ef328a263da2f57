import { createReadStream } from 'node:fs';
import { JSONParser, TokenParserError, TokenizerError } from '@streamparser/json';

import { CatalogFileError } from './CatalogFileError.js';
import { type CatalogRecord, type CatalogSource, type RecordIssue, catalogRaceSchema } from './catalogRace.js';
import { CSV_COLUMNS, parseColumnValue } from './csvColumns.js';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Streams the races. `JSON.parse` would need several times the file's size in memory. */
async function* readValues(filePath: string): AsyncGenerator<unknown> {
  const elements: unknown[] = [];
  const properties: Record<string, unknown> = {};
  const parser = new JSONParser({ paths: ['$.*', '$.races.*'], keepStack: false });
  parser.onValue = ({ key, value, parent }) => {
    if (typeof key === 'string') properties[key] = value;
    else elements.push(value);
    // The parser keeps the `races` array, because that matches a path too.
    if (Array.isArray(parent)) parent.length = 0;
  };

  for await (const text of createReadStream(filePath, 'utf8')) {
    try {
      parser.write(text);
    } finally {
      // The elements before a syntax error are still validated, and their count locates the error.
      yield* elements.splice(0);
    }
  }
  if (!parser.isEnded) throw new TokenParserError('Unexpected end of file');

  if (!Array.isArray(properties.races) && Object.keys(properties).length > 0) yield properties;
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

async function* readRecords(filePath: string, ignoredColumns: Set<string>): AsyncGenerator<CatalogRecord> {
  let rowNumber = 0;
  try {
    for await (const value of readValues(filePath)) {
      for (const property of isObject(value) ? Object.keys(value) : []) {
        if (!Object.hasOwn(catalogRaceSchema.shape, property)) ignoredColumns.add(property);
      }
      yield convertValue(value, ++rowNumber);
    }
  } catch (error) {
    if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
    throw new CatalogFileError([`Invalid JSON in row ${rowNumber + 1}: ${error.message}`]);
  }
}

/** Reads an array of races, an object with a `races` array, or one race. */
export function readJsonCatalog(filePath: string): CatalogSource {
  const ignoredColumns = new Set<string>();
  return { records: readRecords(filePath, ignoredColumns), ignoredColumns };
}
