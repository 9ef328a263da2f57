import { daysInWeek } from 'date-fns/constants';

import type { Race, RaceRole, Sport } from '../../api/schema.generated';
import { addCalendarDays, compareStrings } from '../dates/calendarDate';
import { isUpcoming, type TrackedRaceView } from '../tracking/trackedRaceView';
import { buildSeasonPlan, countTaperDaysLost, type PlanBlockKind, type PlanRace } from './buildSeasonPlan';

export const EXAMPLE_WEEK_COUNT = 12;
const EXAMPLE_DISTANCE_KM: Record<Sport, number> = { run: 21.1, ride: 100 };

export type KeyRole = Exclude<RaceRole, 'none'>;
export type ScheduleRace = PlanRace & Pick<Race, 'name' | 'isEstimated'>;

/** `unplanned`: the days between the recovery from the peak race and a later focus race. */
export type ScheduleEntryKind = PlanBlockKind | KeyRole | 'unplanned';

/** `start` and `end` are inclusive. */
export interface ScheduleEntry {
  kind: ScheduleEntryKind;
  start: string;
  end: string;
  race: ScheduleRace;
}

export interface SeasonSchedule {
  peakRace: ScheduleRace;
  focusRace: ScheduleRace | undefined;
  /** Blocks and race days that cover every day from today to the end of the last recovery. */
  entries: ScheduleEntry[];
  /** The first of `entries`. */
  currentEntry: ScheduleEntry;
  lostTaperDayCount: number;
}

/** A completed race keeps its role, because its recovery is part of the plan. */
export function findRoleView(views: TrackedRaceView[], role: KeyRole): TrackedRaceView | undefined {
  return views.find((view) => view.trackedRace.role === role);
}

function fillGaps(entries: ScheduleEntry[], today: string): ScheduleEntry[] {
  return entries.flatMap((entry, index) => {
    const previous = entries[index - 1];
    const start = previous ? addCalendarDays(previous.end, 1) : today;
    if (start >= entry.start) return entry;
    return [{ kind: 'unplanned', start, end: addCalendarDays(entry.start, -1), race: entry.race }, entry];
  });
}

/** Undefined once the last recovery is over. */
function buildSchedule(today: string, peakRace: ScheduleRace, focusRace?: ScheduleRace): SeasonSchedule | undefined {
  const inputs = { today, peakRace, focusRace };
  const blocks = buildSeasonPlan(inputs).map(({ raceId, ...block }): ScheduleEntry => {
    return { ...block, race: raceId === focusRace?.id ? focusRace : peakRace };
  });
  const getRaceDay = (kind: KeyRole, race: ScheduleRace | undefined): ScheduleEntry[] =>
    race && race.date >= today ? [{ kind, start: race.date, end: race.date, race }] : [];
  const plannedEntries = [...blocks, ...getRaceDay('peak', peakRace), ...getRaceDay('focus', focusRace)];
  const entries = fillGaps(
    plannedEntries.sort((first, second) => compareStrings(first.start, second.start)),
    today,
  );
  const [currentEntry] = entries;
  return currentEntry && { peakRace, focusRace, entries, currentEntry, lostTaperDayCount: countTaperDaysLost(inputs) };
}

/** The schedule for the athlete's roles. A cancelled race counts as not chosen. */
export function buildChosenSchedule(views: TrackedRaceView[], today: string): SeasonSchedule | undefined {
  const uncancelledViews = views.filter(({ race }) => !race.isCancelled);
  const peakRace = findRoleView(uncancelledViews, 'peak')?.race;
  return peakRace && buildSchedule(today, peakRace, findRoleView(uncancelledViews, 'focus')?.race);
}

/** For the locked preview: the athlete's own roles, or else a peak at the goal race or the last race. */
export function buildPreviewSchedule(views: TrackedRaceView[], today: string): SeasonSchedule | undefined {
  const chosenSchedule = buildChosenSchedule(views, today);
  if (chosenSchedule) return chosenSchedule;

  const candidates = views.filter(isUpcoming);
  const peakRace = (candidates.find(({ trackedRace }) => trackedRace.isGoal) ?? candidates.at(-1))?.race;
  return peakRace && buildSchedule(today, peakRace, candidates.find(({ race }) => race.date < peakRace.date)?.race);
}

/** For the locked preview of an athlete who tracks no upcoming race. */
export function buildExampleSchedule(sport: Sport, today: string): SeasonSchedule | undefined {
  const date = addCalendarDays(today, EXAMPLE_WEEK_COUNT * daysInWeek);
  const distanceKm = EXAMPLE_DISTANCE_KM[sport];
  return buildSchedule(today, { id: 'example', name: 'Example race', date, sport, distanceKm, isEstimated: false });
}
