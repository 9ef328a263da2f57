import type { Race } from '../../api/schema.generated';
import { addCalendarDays, compareStrings, countDaysBetween } from '../dates/calendarDate';
import { roundToDecimals } from '../units/decimal';

const TAPER_DAYS = 14;
const SHORT_RUN_TAPER_DAYS = 7;
const HALF_MARATHON_KM = 21.1;
const MIN_RECOVERY_DAYS = 3;
const KM_PER_RECOVERY_DAY = 10;

/** `date` is the athlete's corrected date, if there is one. */
export type PlanRace = Pick<Race, 'id' | 'date' | 'sport' | 'distanceKm'>;

interface PlanInputs {
  today: string;
  peakRace?: PlanRace;
  focusRace?: PlanRace;
}

export type PlanBlockKind = 'build' | 'taper' | 'recovery';

/** `start` and `end` are inclusive. */
export interface PlanBlock {
  kind: PlanBlockKind;
  start: string;
  end: string;
  raceId: string;
}

/** Days counted from today, from `startDay` up to but excluding `endDay`. */
interface Interval {
  kind: PlanBlockKind | 'raceDay';
  raceId: string;
  startDay: number;
  endDay: number;
}

function getTaperInterval(race: PlanRace, today: string): Interval {
  const isShortRun = race.sport === 'run' && roundToDecimals(race.distanceKm, 1) < HALF_MARATHON_KM;
  const endDay = countDaysBetween(today, race.date);
  const startDay = endDay - (isShortRun ? SHORT_RUN_TAPER_DAYS : TAPER_DAYS);
  return { kind: 'taper', raceId: race.id, startDay, endDay };
}

function getRaceDayInterval(race: PlanRace, today: string): Interval {
  const startDay = countDaysBetween(today, race.date);
  return { kind: 'raceDay', raceId: race.id, startDay, endDay: startDay + 1 };
}

function getRecoveryInterval(race: PlanRace, today: string): Interval {
  const startDay = getRaceDayInterval(race, today).endDay;
  const dayCount = Math.max(MIN_RECOVERY_DAYS, Math.ceil(race.distanceKm / KM_PER_RECOVERY_DAY));
  return { kind: 'recovery', raceId: race.id, startDay, endDay: startDay + dayCount };
}

/** The non-empty parts of `interval` before and after `excluded`. */
function subtractInterval(interval: Interval, excluded: Interval): Interval[] {
  return [
    { ...interval, endDay: Math.min(interval.endDay, excluded.startDay) },
    { ...interval, startDay: Math.max(interval.startDay, excluded.endDay) },
  ].filter((part) => part.startDay < part.endDay);
}

/** Each interval keeps the days from today on that no earlier one in `intervals` has. */
function resolveOverlaps(intervals: Interval[]): Interval[] {
  const resolved: Interval[] = [];
  for (const interval of intervals) {
    if (interval.endDay <= 0) continue;

    let parts = [{ ...interval, startDay: Math.max(0, interval.startDay) }];
    for (const taken of resolved) parts = parts.flatMap((part) => subtractInterval(part, taken));
    resolved.push(...parts);
  }
  return resolved.sort((first, second) => first.startDay - second.startDay);
}

/** The blocks from today on, in date order. A race day belongs to no block. Empty without a peak race. */
export function buildSeasonPlan({ today, peakRace, focusRace }: PlanInputs): PlanBlock[] {
  if (!peakRace) return [];

  // Where two recoveries overlap, the days belong to the more recent race.
  const races = (focusRace ? [peakRace, focusRace] : [peakRace]).sort((first, second) =>
    compareStrings(second.date, first.date),
  );
  const taper = getTaperInterval(peakRace, today);
  const intervals = resolveOverlaps([
    ...races.map((race) => getRaceDayInterval(race, today)),
    ...races.map((race) => getRecoveryInterval(race, today)),
    taper,
    { kind: 'build', raceId: peakRace.id, startDay: 0, endDay: taper.startDay },
  ]);

  return intervals.flatMap(({ kind, raceId, startDay, endDay }) => {
    if (kind === 'raceDay') return [];
    return [{ kind, start: addCalendarDays(today, startDay), end: addCalendarDays(today, endDay - 1), raceId }];
  });
}

/** How many of the remaining taper days go to recovery from the focus race. The plan warns when it is above 0. */
export function countTaperDaysLost({ today, peakRace, focusRace }: PlanInputs): number {
  if (!peakRace || !focusRace) return 0;

  const taper = getTaperInterval(peakRace, today);
  const recovery = getRecoveryInterval(focusRace, today);
  return Math.max(0, Math.min(taper.endDay, recovery.endDay) - Math.max(0, taper.startDay, recovery.startDay));
}
