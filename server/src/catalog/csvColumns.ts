import type { RecordIssue } from './catalogRace.js';
import {
  type DecimalMark,
  type ParsedCell,
  parseBooleanCell,
  parseDateCell,
  parseDecimalCell,
  parseDistanceCell,
  parseFractionCell,
  parseQuantityCell,
} from './parseCell.js';

export interface CsvColumn {
  field: string;
  isRequired?: boolean;
  aliases?: string[];
  parseCell?: (text: string, decimalMark: DecimalMark | undefined) => ParsedCell;
}

export const CSV_COLUMNS: CsvColumn[] = [
  { field: 'id', isRequired: true },
  { field: 'name', isRequired: true },
  { field: 'date', isRequired: true, parseCell: parseDateCell },
  { field: 'sport', isRequired: true },
  { field: 'lat', isRequired: true, aliases: ['latitude'], parseCell: parseDecimalCell },
  { field: 'lon', isRequired: true, aliases: ['longitude', 'lng'], parseCell: parseDecimalCell },
  { field: 'distanceKm', isRequired: true, parseCell: parseDistanceCell },
  { field: 'gainM', isRequired: true, parseCell: parseQuantityCell },
  { field: 'road', isRequired: true, aliases: ['surfaceRoad'], parseCell: parseFractionCell },
  { field: 'gravel', isRequired: true, aliases: ['surfaceGravel'], parseCell: parseFractionCell },
  { field: 'trail', isRequired: true, aliases: ['surfaceTrail'], parseCell: parseFractionCell },
  { field: 'cutoffMin', parseCell: parseQuantityCell },
  { field: 'registrationUrlOpen', parseCell: parseBooleanCell },
  { field: 'isCancelled', aliases: ['isCanceled', 'cancelled', 'canceled'], parseCell: parseBooleanCell },
  { field: 'seriesId' },
  { field: 'city' },
  { field: 'countryCode' },
  { field: 'websiteUrl', aliases: ['website'] },
];

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

const COLUMNS_BY_HEADING = new Map(
  CSV_COLUMNS.flatMap((column) =>
    [column.field, ...(column.aliases ?? [])].map((heading) => [normalizeHeading(heading), column] as const),
  ),
);

/** Ignores case, spaces and punctuation: "Distance (km)" and "distance_km" are both `distanceKm`. */
export function findCsvColumn(heading: string): CsvColumn | undefined {
  return COLUMNS_BY_HEADING.get(normalizeHeading(heading));
}

/** Returns the value of a cell, or null if it is empty. An ambiguous cell is appended to `issues`. */
export function parseColumnValue(
  column: CsvColumn,
  text: string,
  decimalMark: DecimalMark | undefined,
  issues: RecordIssue[],
): unknown {
  if (text === '') return null;
  const cell = column.parseCell?.(text, decimalMark) ?? { value: text };
  if ('value' in cell) return cell.value;
  issues.push({ field: column.field, reason: cell.ambiguity, received: text });
  return text;
}
