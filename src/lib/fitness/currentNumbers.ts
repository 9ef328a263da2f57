import type { FitnessNumberKind, Sport } from '../../api/schema.generated';
import { compareStrings } from '../dates/calendarDate';
import type { FitnessNumber } from '../records';

/** The kinds with one current value. `weeklyKm` has one per week. */
export type SingleValueKind = Exclude<FitnessNumberKind, 'weeklyKm'>;

export interface CurrentNumbers {
  entryByKind: Partial<Record<SingleValueKind, FitnessNumber>>;
  entryByWeekStart: Map<string, FitnessNumber>;
  /** The `enteredAt` of the newest entry of any kind. */
  lastEnteredAt: string | undefined;
}

export function isDistanceKind(kind: unknown): kind is 'weeklyKm' | 'longestKm' {
  return kind === 'weeklyKm' || kind === 'longestKm';
}

function selectNewerEntry(entry: FitnessNumber, currentEntry: FitnessNumber | undefined): FitnessNumber {
  return currentEntry && currentEntry.enteredAt > entry.enteredAt ? currentEntry : entry;
}

/** The newest entry of each kind and week of `sport`. `entries` may be in any order. */
export function getCurrentNumbers(entries: readonly FitnessNumber[], sport: Sport): CurrentNumbers {
  const entryByKind: CurrentNumbers['entryByKind'] = {};
  const entryByWeekStart = new Map<string, FitnessNumber>();
  let newestEntry: FitnessNumber | undefined;

  for (const entry of entries) {
    if (entry.sport !== sport) continue;

    newestEntry = selectNewerEntry(entry, newestEntry);
    if (entry.kind !== 'weeklyKm') {
      entryByKind[entry.kind] = selectNewerEntry(entry, entryByKind[entry.kind]);
    } else if (entry.weekStart !== undefined) {
      entryByWeekStart.set(entry.weekStart, selectNewerEntry(entry, entryByWeekStart.get(entry.weekStart)));
    }
  }
  return { entryByKind, entryByWeekStart, lastEnteredAt: newestEntry?.enteredAt };
}

/** The current entry of one number. `weeklyKm` has none without `weekStart`. */
export function findCurrentEntry(
  numbers: CurrentNumbers,
  kind: FitnessNumberKind,
  weekStart = '',
): FitnessNumber | undefined {
  return kind === 'weeklyKm' ? numbers.entryByWeekStart.get(weekStart) : numbers.entryByKind[kind];
}

/** Every entry of one number, newest first. Without `weekStart`, `weeklyKm` lists the entries of all weeks. */
export function listNumberHistory(
  entries: readonly FitnessNumber[],
  { kind, sport, weekStart }: Pick<FitnessNumber, 'kind' | 'sport' | 'weekStart'>,
): FitnessNumber[] {
  return entries
    .filter((entry) => entry.kind === kind && entry.sport === sport)
    .filter((entry) => weekStart === undefined || entry.weekStart === weekStart)
    .sort((first, second) => compareStrings(first.enteredAt, second.enteredAt))
    .reverse();
}
