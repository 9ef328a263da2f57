import { createReadStream } from 'node:fs';
import { CsvError, parse } from 'csv-parse';

import { CatalogFileError } from './CatalogFileError.js';
import type { CatalogRecord, CatalogSource, RecordIssue } from './catalogRace.js';
import { CSV_COLUMNS, type CsvColumn, findCsvColumn, parseColumnValue } from './csvColumns.js';
import type { DecimalMark } from './parseCell.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_ROW_BYTES = 64_000;
const REQUIRED_COLUMNS = CSV_COLUMNS.filter((column) => column.isRequired);

interface CsvRow {
  rowNumber: number;
  cells: string[];
}

interface CsvHeader extends CsvRow {
  delimiter: string;
  /** The column of each cell; undefined for an unknown heading. */
  columns: (CsvColumn | undefined)[];
  missingFields: string[];
}

async function* readRows(filePath: string, delimiter: string): AsyncGenerator<CsvRow | CsvError> {
  const fileStream = createReadStream(filePath);
  const parser = parse({
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_BYTES,
  });
  fileStream.on('error', (error) => parser.destroy(error)).pipe(parser);

  let rowNumber = 0;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      yield { rowNumber: ++rowNumber, cells: cells.map((cell) => cell.trim()) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    yield error;
  } finally {
    fileStream.destroy();
  }
}

function describeSyntaxError(error: CsvError): string {
  const location = `row ${Number(error.records) + 1}, column ${Number(error.index) + 1}`;
  return `Invalid CSV in ${location}: expected a closing quote or the end of the row (${error.code})`;
}

/** The header is the first row that has every required column, with any of the delimiters. */
async function findHeader(filePath: string): Promise<CsvHeader> {
  let closestHeader = { rowNumber: 1, missingFields: REQUIRED_COLUMNS.map((column) => column.field) };
  for (const delimiter of DELIMITERS) {
    for await (const row of readRows(filePath, delimiter)) {
      if (row instanceof CsvError || row.rowNumber > MAX_HEADER_ROW_NUMBER) break;
      const columns = row.cells.map(findCsvColumn);
      const missingFields = REQUIRED_COLUMNS.filter((column) => !columns.includes(column)).map(({ field }) => field);
      const header = { ...row, delimiter, columns, missingFields };
      if (missingFields.length === 0) return header;
      if (missingFields.length < closestHeader.missingFields.length) closestHeader = header;
    }
  }
  const { rowNumber, missingFields } = closestHeader;
  throw new CatalogFileError([
    `Invalid header in row ${rowNumber}: expected a CSV file with the missing columns ${missingFields.join(', ')}`,
  ]);
}

/** Coordinates always have decimals, so they show which mark the row's other numbers use. */
function findDecimalMark(cells: string[], header: CsvHeader): DecimalMark | undefined {
  const coordinates = cells.filter((_, index) => ['lat', 'lon'].includes(header.columns[index]?.field ?? '')).join('');
  if (coordinates.includes(',')) return ',';
  return coordinates.includes('.') ? '.' : undefined;
}

function convertRow({ rowNumber, cells }: CsvRow, header: CsvHeader): CatalogRecord {
  const decimalMark = findDecimalMark(cells, header);
  const values: Record<string, unknown> = {};
  const issues: RecordIssue[] = [];

  header.columns.forEach((column, index) => {
    if (column) values[column.field] = parseColumnValue(column, cells[index] ?? '', decimalMark, issues);
  });

  const extraCellIndex = cells.findIndex((cell, index) => cell !== '' && index >= header.cells.length);
  if (extraCellIndex >= 0) {
    const reason = `expected ${header.cells.length} cells (quote a cell that contains the delimiter)`;
    issues.push({ field: `column ${extraCellIndex + 1}`, reason, received: cells[extraCellIndex] });
  }

  const { road, gravel, trail, ...fields } = values;
  return {
    rowNumber,
    value: { ...fields, surface: { road: road ?? 0, gravel: gravel ?? 0, trail: trail ?? 0 } },
    issues,
  };
}

async function* readRecords(filePath: string, header: CsvHeader): AsyncGenerator<CatalogRecord> {
  for await (const row of readRows(filePath, header.delimiter)) {
    if (row instanceof CsvError) throw new CatalogFileError([describeSyntaxError(row)]);
    if (row.rowNumber > header.rowNumber && row.cells.some(Boolean)) yield convertRow(row, header);
  }
}

export async function readCsvCatalog(filePath: string): Promise<CatalogSource> {
  const header = await findHeader(filePath);
  const duplicateColumn = header.columns.find((column, index) => column && header.columns.indexOf(column) < index);
  if (duplicateColumn) {
    throw new CatalogFileError([
      `Invalid header in row ${header.rowNumber}: duplicate column ${duplicateColumn.field}`,
    ]);
  }
  return {
    records: readRecords(filePath, header),
    ignoredColumns: new Set(header.cells.filter((heading, index) => heading !== '' && !header.columns[index])),
  };
}
