import type { FitnessNumberKind, Sport } from '../../api/schema.generated';
import { compareStrings, toCalendarDate, toCalendarMonth } from '../dates/calendarDate';
import type { FitnessNumber } from '../records';
import { isDistanceKind } from './currentNumbers';
import { POWER_DURATIONS } from './powerCurve';

/** More points than this are averaged by month, since a phone's chart cannot tell them apart. */
const MAX_DAILY_POINT_COUNT = 120;

export interface HistoryRow {
  entry: FitnessNumber;
  /** The first day of its week for `weeklyKm`, otherwise the local day on which it was entered. */
  date: string;
  /** A newer entry has the same `date`. */
  isReplaced: boolean;
}

export interface HistoryPoint {
  date: string;
  value: number;
}

export interface HistorySubject {
  kind: FitnessNumberKind;
  sport: Sport;
}

/** Reads the parameters of a link. Pace and power imply their sport, and a distance defaults to `defaultSport`. */
export function parseHistorySubject(kind: unknown, sport: unknown, defaultSport: Sport): HistorySubject | undefined {
  if (kind === 'thresholdPace') return { kind, sport: 'run' };
  if (isDistanceKind(kind)) {
    return { kind, sport: sport === 'run' || sport === 'ride' ? sport : defaultSport };
  }
  const duration = POWER_DURATIONS.find((candidate) => candidate.kind === kind);
  return duration && { kind: duration.kind, sport: 'ride' };
}

/** The newest value in `history` (newest first) that differs from the current one, which skips confirmations. */
export function findPreviousValue(history: FitnessNumber[]): number | undefined {
  return history.find((entry) => entry.value !== history[0]?.value)?.value;
}

/** Newest date first, for a `history` that is ordered by `enteredAt`, newest first. */
export function listHistoryRows(history: FitnessNumber[]): HistoryRow[] {
  return history
    .map((entry) => ({ entry, date: entry.weekStart ?? toCalendarDate(entry.enteredAt) }))
    .sort((first, second) => compareStrings(second.date, first.date))
    .map((row, index, rows) => ({ ...row, isReplaced: rows[index - 1]?.date === row.date }));
}

/** Each average is dated by the last point of its month. */
function averageByMonth(points: HistoryPoint[]): HistoryPoint[] {
  const totalByMonth = new Map<string, { date: string; sum: number; count: number }>();
  for (const { date, value } of points) {
    const month = toCalendarMonth(date);
    const { sum, count } = totalByMonth.get(month) ?? { sum: 0, count: 0 };
    totalByMonth.set(month, { date, sum: sum + value, count: count + 1 });
  }
  return Array.from(totalByMonth.values(), ({ date, sum, count }) => ({ date, value: sum / count }));
}

/** The chart points from `startDate` on, oldest first. */
export function buildHistorySeries(rows: HistoryRow[], startDate = ''): { points: HistoryPoint[]; isMonthly: boolean } {
  const points = rows
    .filter(({ date, isReplaced }) => !isReplaced && date >= startDate)
    .map(({ date, entry }) => ({ date, value: entry.value }))
    .reverse();
  const isMonthly = points.length > MAX_DAILY_POINT_COUNT;
  return { points: isMonthly ? averageByMonth(points) : points, isMonthly };
}
