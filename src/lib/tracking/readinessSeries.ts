import type { ReadinessPointData } from '../../api/schema.generated';
import { countDaysBetween } from '../dates/calendarDate';
import { formatShortDate } from '../dates/formatDate';
import { formatCount } from '../units/decimal';

export const READINESS_WEEK_COUNT = 12;
export const READINESS_DAY_COUNT = READINESS_WEEK_COUNT * 7;

interface ReadinessSample extends ReadinessPointData {
  /** From `-READINESS_DAY_COUNT` to 0, which is the last day of the chart. */
  dayOffset: number;
}

/** The recorded days of the 12 weeks up to `endDate`. `history` is in date order. */
export function listReadinessSamples(history: ReadinessPointData[], endDate: string): ReadinessSample[] {
  return history
    .map((point) => ({ ...point, dayOffset: countDaysBetween(endDate, point.date) }))
    .filter(({ dayOffset }) => dayOffset <= 0 && dayOffset >= -READINESS_DAY_COUNT);
}

/** "Up 12 since 19 Oct", or undefined with fewer than two samples. */
function describeReadinessTrend(samples: ReadinessSample[], today: string): string | undefined {
  const [first] = samples;
  const last = samples.at(-1);
  if (!first || !last || first === last) return undefined;

  const change = last.readiness - first.readiness;
  const direction = change === 0 ? 'Level' : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)}`;
  return `${direction} since ${formatShortDate(first.date, today)}`;
}

/** The chart's text for screen readers. */
export function summarizeReadiness(samples: ReadinessSample[], today: string): string {
  const last = samples.at(-1);
  const subject = `Readiness over ${READINESS_WEEK_COUNT} weeks, ${formatCount(samples.length, 'day')} recorded`;
  if (!last) return subject;

  const lastDay = last.date === today ? 'today' : `on ${formatShortDate(last.date, today)}`;
  return [subject, `${last.readiness} ${lastDay}`, describeReadinessTrend(samples, today)].filter(Boolean).join('. ');
}
