export interface Edition {
  year?: number;
  month?: number;
}

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MONTH_NAME = `(${MONTH_NAMES.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const DAY = '\\d{1,2}(?: (?:st|nd|rd|th))?';

export const YEAR = /\b20\d\d\b/;
const RELATIVE_YEAR = /\b(this|next|last) (?:year|yr|season)s?\b/;
const YEAR_OFFSETS: Record<string, number> = { last: -1, this: 0, next: 1 };
// A month name is a date only after a preposition or beside a number. Otherwise it can be part of a race name.
const MONTH_PATTERNS = [
  `(?:on )?(?:the )?${DAY} (?:of )?${MONTH_NAME}`,
  `${MONTH_NAME} (?:the )?${DAY}`,
  `(?:in|this|next) ${MONTH_NAME}`,
  `${MONTH_NAME}(?= 20\\d\\d)`,
].map((source) => new RegExp(`\\b${source}\\b`));
const WEEKDAY = /\b(?:on|this|next) (?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend)\b/;

function findYear(text: string, today: string): number | undefined {
  const year = YEAR.exec(text)?.[0];
  if (year) return Number(year);
  const offset = YEAR_OFFSETS[RELATIVE_YEAR.exec(text)?.[1] ?? ''];
  return offset === undefined ? undefined : Number(today.slice(0, 4)) + offset;
}

function findMonth(text: string): number | undefined {
  const monthName = MONTH_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return monthName ? MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1 : undefined;
}

/** Separates the year and month that normalized text names from the rest of it. */
export function extractEdition(text: string, today: string): { edition: Edition; remainingText: string } {
  const datePatterns = [...MONTH_PATTERNS, YEAR, RELATIVE_YEAR, WEEKDAY];
  return {
    edition: { year: findYear(text, today), month: findMonth(text) },
    remainingText: datePatterns.reduce((rest, pattern) => rest.replace(pattern, ''), text),
  };
}
