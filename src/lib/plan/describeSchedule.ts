import { formatDateRange, formatRaceDate, formatShortDate } from '../dates/formatDate';
import { formatCount } from '../units/decimal';
import { countBlockDays, PLAN_BLOCK_LABELS } from './planBlocks';
import type { ScheduleEntry, ScheduleEntryKind, SeasonSchedule } from './seasonSchedule';

export const SCHEDULE_ENTRY_LABELS: Record<ScheduleEntryKind, string> = {
  ...PLAN_BLOCK_LABELS,
  peak: 'Peak race',
  focus: 'Focus race',
  unplanned: 'Free training',
};

const BLOCK_NOTES: Partial<Record<ScheduleEntryKind, string>> = {
  build: 'add distance steadily',
  taper: 'train less, stay sharp',
};

export function isRaceDay({ kind }: ScheduleEntry): boolean {
  return kind === 'peak' || kind === 'focus';
}

/** The two lines of the entry's row in the plan. */
export function describeScheduleEntry(entry: ScheduleEntry, today: string): { title: string; caption: string } {
  const { kind, start, end, race } = entry;
  const label = SCHEDULE_ENTRY_LABELS[kind];
  if (isRaceDay(entry)) {
    return { title: race.name, caption: `${label} · ${start === today ? 'Today' : formatRaceDate(race, today)}` };
  }
  const note = kind === 'recovery' ? `after ${race.name}` : BLOCK_NOTES[kind];
  return { title: label, caption: [formatDateRange(start, end, today), note].filter(Boolean).join(' · ') };
}

/** Today's entry and the one that follows it. */
export function describeToday(schedule: SeasonSchedule, today: string): { title: string; caption: string } {
  const current = schedule.currentEntry;
  const next = schedule.entries[1];
  const dayCount = countBlockDays(current);
  const title = isRaceDay(current)
    ? `Race day · ${current.race.name}`
    : `${SCHEDULE_ENTRY_LABELS[current.kind]} · ${dayCount === 1 ? 'last day' : `${formatCount(dayCount, 'day')} left`}`;
  if (next === undefined) return { title, caption: 'Then choose your next peak race' };

  const date = formatShortDate(next.start, today);
  const nextText = isRaceDay(next)
    ? `${next.race.name} on ${date}`
    : `${SCHEDULE_ENTRY_LABELS[next.kind].toLowerCase()} from ${date}`;
  return { title, caption: `Next: ${nextText}` };
}
