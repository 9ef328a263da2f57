import { format, isValid, parse } from 'date-fns';

import { MAX_DISTANCE_KM } from './catalogRace.js';

/** Text that has no reading is passed on unchanged, so that the race schema reports it. */
export type ParsedCell = { value: unknown } | { ambiguity: string };

export type DecimalMark = '.' | ',';

const DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'd.M.yyyy',
  'd/M/yyyy',
  'M/d/yyyy',
  'd-M-yyyy',
  'M-d-yyyy',
  'd MMMM yyyy',
  'd-MMM-yyyy',
  'd-MMM-yy',
  'MMMM d, yyyy',
];
const CENTURY_REFERENCE_DATE = new Date(2050, 0, 1);
const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
// Any other time with a UTC offset could fall on another day at the start line.
const TIME_SUFFIX = /[ T](\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M)?|00:00:00(\.0+)?(Z|\+00:00))$/i;
const TRUE_TEXT = /^(true|yes|y|1)$/i;
const FALSE_TEXT = /^(false|no|n|0)$/i;
const PLAIN_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const ONE_THOUSANDS_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:([\s'’])\d{3}(?:[.,]\d+)?|(,)\d{3}\.\d+|(\.)\d{3},\d+)$/;

export function parseDateCell(text: string): ParsedCell {
  const dateText = text.replace(TIME_SUFFIX, '');
  if (ISO_DATE.test(dateText)) return { value: dateText };

  const dates = DATE_FORMATS.map((dateFormat) => parse(dateText, dateFormat, CENTURY_REFERENCE_DATE))
    .filter((date) => isValid(date) && date.getFullYear() >= 2000)
    .map((date) => format(date, 'yyyy-MM-dd'));
  const readings = [...new Set(dates)];
  if (readings.length > 1) return { ambiguity: `ambiguous date, write ${readings.join(' or ')}` };
  return { value: readings[0] ?? text };
}

export function parseBooleanCell(text: string): ParsedCell {
  if (TRUE_TEXT.test(text)) return { value: true };
  return { value: FALSE_TEXT.test(text) ? false : text };
}

/** Parses a number too small for a thousands separator, so "." and "," are both decimal marks. */
export function parseDecimalCell(text: string): { value: number | string } {
  const numberText = text.replace('−', '-');
  return { value: PLAIN_NUMBER.test(numberText) ? Number(numberText.replace(',', '.')) : text };
}

export function parseFractionCell(text: string): ParsedCell {
  const { value } = parseDecimalCell(text.replace(/\s*%$/, ''));
  if (typeof value !== 'number') return { value: text };
  return { value: text.endsWith('%') ? value / 100 : value };
}

function describeNumberAmbiguity(text: string): ParsedCell {
  const decimal = Number(text.replace(',', '.'));
  return { ambiguity: `ambiguous number, write ${text.replace(/[.,]/, '')} or ${decimal.toFixed(1)}` };
}

function parseGroupedCell(text: string): ParsedCell {
  const separator = GROUPED_NUMBER.exec(text)?.slice(1).find(Boolean);
  return parseDecimalCell(separator ? text.replace(separator, '') : text);
}

/** Parses metres or minutes. Nobody measures these to three decimals, so "1.200" is never read as 1.2. */
export function parseQuantityCell(text: string, decimalMark: DecimalMark | undefined): ParsedCell {
  const separator = ONE_THOUSANDS_GROUP.exec(text)?.[1];
  if (!separator) return parseGroupedCell(text);
  if (!decimalMark || separator === decimalMark) return describeNumberAmbiguity(text);
  return { value: Number(text.replace(separator, '')) };
}

/** Parses kilometres, where three decimals are usual ("42.195") and thousands are rare. */
export function parseDistanceCell(text: string, decimalMark: DecimalMark | undefined): ParsedCell {
  const separator = ONE_THOUSANDS_GROUP.exec(text)?.[1];
  if (!separator || separator === (decimalMark ?? '.')) return parseGroupedCell(text);
  return Number(text.replace(separator, '')) > MAX_DISTANCE_KM ? parseDecimalCell(text) : describeNumberAmbiguity(text);
}
