import type { UnitSystem } from '../../api/schema.generated';
import { toCalendarDate } from '../dates/calendarDate';
import { formatDateRange, formatShortDate, formatWeekdayDate } from '../dates/formatDate';
import { getWeekEnd } from '../dates/weeks';
import type { FitnessNumber } from '../records';
import { formatNumberValue } from './numberLabels';

const SOURCE_LABELS: Record<FitnessNumber['source'], string> = { typed: 'Typed', chat: 'From chat' };

interface EntryTexts {
  /** The week, or the day on which the entry was made. */
  date: string;
  source: string;
  value: string;
}

export function describeEntry(entry: FitnessNumber, unitSystem: UnitSystem, today: string): EntryTexts {
  const { kind, weekStart } = entry;
  const enteredDate = toCalendarDate(entry.enteredAt);
  const source = SOURCE_LABELS[entry.source];
  const value = formatNumberValue(kind, entry.value, unitSystem);
  if (weekStart === undefined) return { date: formatWeekdayDate(enteredDate, today), source, value };

  const date = formatDateRange(weekStart, getWeekEnd(weekStart), today);
  return { date, source: `${source} on ${formatShortDate(enteredDate, today)}`, value };
}
