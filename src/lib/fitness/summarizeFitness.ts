import type { FitnessSummary, Sport } from '../../api/schema.generated';
import { countDaysSince, getDayStartTimestamp } from '../dates/calendarDate';
import type { FitnessNumber } from '../records';
import { getCurrentNumbers, type CurrentNumbers } from './currentNumbers';

const AVERAGED_WEEK_COUNT = 4;

/** `power60m` stands for either 60 min or 20 min power. */
export type MissingField = 'thresholdPace' | 'mass' | 'power60m' | 'weeklyKm' | 'longestKm';

export interface TrainingWeek {
  weekStart: string;
  distanceKm: number;
}

export interface FitnessInputs {
  /** The entries of both sports, in any order. */
  entries: readonly FitnessNumber[];
  sport: Sport;
  massKg: number | undefined;
}

/** The athlete's numbers for one sport on one day. */
export interface FitnessProfile extends CurrentNumbers {
  sport: Sport;
  massKg: number | undefined;
  /** The weeks behind `avgWeeklyKm`, oldest first. */
  averagedWeeks: TrainingWeek[];
  avgWeeklyKm: number | undefined;
  daysSinceLastUpdate: number | undefined;
  missingFields: MissingField[];
  /** The input of `predictRace`. Undefined exactly when `missingFields` is not empty. */
  summary: FitnessSummary | undefined;
}

type ProfileValues = Omit<FitnessProfile, 'missingFields' | 'summary'>;

/** The newest `weekCount` weeks that have a value, oldest first. */
function listLatestWeeks({ entryByWeekStart }: CurrentNumbers, weekCount: number): TrainingWeek[] {
  return Array.from(entryByWeekStart.keys())
    .sort()
    .slice(-weekCount)
    .map((weekStart) => ({ weekStart, distanceKm: entryByWeekStart.get(weekStart)?.value ?? 0 }));
}

function calculateAverageKm(weeks: TrainingWeek[]): number | undefined {
  if (weeks.length === 0) return undefined;
  return weeks.reduce((totalKm, week) => totalKm + week.distanceKm, 0) / weeks.length;
}

/** The average before the newest week. Undefined until a week has left the average. */
export function calculatePreviousAverageKm(currentNumbers: CurrentNumbers): number | undefined {
  const earlierWeeks = listLatestWeeks(currentNumbers, AVERAGED_WEEK_COUNT + 1).slice(0, -1);
  return earlierWeeks.length === AVERAGED_WEEK_COUNT ? calculateAverageKm(earlierWeeks) : undefined;
}

function listMissingFields({ sport, massKg, entryByKind, avgWeeklyKm }: ProfileValues): MissingField[] {
  const missingFields: MissingField[] = [];
  if (sport === 'run' && !entryByKind.thresholdPace) missingFields.push('thresholdPace');
  if (sport === 'ride' && massKg === undefined) missingFields.push('mass');
  if (sport === 'ride' && !entryByKind.power60m && !entryByKind.power20m) missingFields.push('power60m');
  if (avgWeeklyKm === undefined) missingFields.push('weeklyKm');
  if (!entryByKind.longestKm) missingFields.push('longestKm');
  return missingFields;
}

function buildSummary(values: ProfileValues): FitnessSummary | undefined {
  const { sport, massKg, avgWeeklyKm, daysSinceLastUpdate } = values;
  const { thresholdPace, power60m, power20m, longestKm } = values.entryByKind;
  if (avgWeeklyKm === undefined || daysSinceLastUpdate === undefined || !longestKm) return undefined;

  const training = { avgWeeklyKm, longestKm: longestKm.value, daysSinceLastUpdate };
  if (sport === 'run') return thresholdPace && { sport, thresholdPaceSecPerKm: thresholdPace.value, ...training };
  if (massKg === undefined) return undefined;
  if (power60m) return { sport, massKg, power60mW: power60m.value, ...training };
  return power20m && { sport, massKg, power20mW: power20m.value, ...training };
}

export function summarizeFitness({ entries, sport, massKg }: FitnessInputs, today: string): FitnessProfile {
  const currentNumbers = getCurrentNumbers(entries, sport);
  const { lastEnteredAt } = currentNumbers;
  const averagedWeeks = listLatestWeeks(currentNumbers, AVERAGED_WEEK_COUNT);
  const values: ProfileValues = {
    ...currentNumbers,
    sport,
    massKg,
    averagedWeeks,
    avgWeeklyKm: calculateAverageKm(averagedWeeks),
    daysSinceLastUpdate: lastEnteredAt === undefined ? undefined : Math.max(0, countDaysSince(lastEnteredAt, today)),
  };
  return { ...values, missingFields: listMissingFields(values), summary: buildSummary(values) };
}

/** The profile as of `raceDate` from the entries made before that day, or from all entries if those are incomplete. */
export function summarizeRaceDayFitness(inputs: FitnessInputs, raceDate: string): FitnessProfile {
  const raceDayStart = getDayStartTimestamp(raceDate);
  const earlierEntries = inputs.entries.filter((entry) => entry.enteredAt < raceDayStart);
  const profile = summarizeFitness({ ...inputs, entries: earlierEntries }, raceDate);
  return profile.summary ? profile : summarizeFitness(inputs, raceDate);
}
