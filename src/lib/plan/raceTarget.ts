import type { PredictedRange, SplitStrategy, UnitSystem } from '../../api/schema.generated';
import type { ParsedInput } from '../forms/InputField';
import { TARGET_TIME_FIELD } from '../forms/timeFields';
import { isImplausiblyFast, suggestHours } from '../results/describeResult';
import { getRangePosition } from '../results/judgeResult';
import type { TrackedRaceView } from '../tracking/trackedRaceView';
import { formatPaceOrSpeed, type SportDistance } from '../units/pace';
import { buildSplits, type Split, TARGET_POSITION_LABELS } from './splits';

export interface RaceTarget {
  targetSec: number;
  /** False while the target follows the predicted middle time. */
  isCustom: boolean;
  range: PredictedRange | undefined;
  strategy: SplitStrategy;
  splits: Split[];
}

/** Undefined when the athlete has set no target and there is no prediction. */
export function getRaceTarget({ race, trackedRace, prediction, result }: TrackedRaceView): RaceTarget | undefined {
  const range = result?.range ?? prediction;
  const targetSec = trackedRace.targetSec ?? range?.midSec;
  if (targetSec === undefined) return undefined;

  const strategy = trackedRace.splitStrategy ?? 'even';
  const splits = buildSplits(race.distanceKm, targetSec, strategy);
  return { targetSec, isCustom: trackedRace.targetSec !== undefined, range, strategy, splits };
}

/** "Inside your predicted range · 5:41 /km", or the pace alone without a range. */
export function describeTarget(
  race: SportDistance,
  { targetSec, range }: Pick<RaceTarget, 'targetSec' | 'range'>,
  unitSystem: UnitSystem,
): string {
  const pace = formatPaceOrSpeed(race, targetSec, unitSystem);
  return range ? `${TARGET_POSITION_LABELS[getRangePosition(targetSec, range)]} · ${pace}` : pace;
}

/** Also refuses a time that nobody reaches over the race's distance, such as 3:45 for a marathon. */
export function parseTargetTime(text: string, race: SportDistance, unitSystem: UnitSystem): ParsedInput {
  const parsed = TARGET_TIME_FIELD.parse(text);
  if (parsed.value === undefined || !isImplausiblyFast(race, parsed.value)) return parsed;

  const pace = formatPaceOrSpeed(race, parsed.value, unitSystem);
  return { error: suggestHours(race, parsed.value) ?? `That works out at ${pace}. Check the time` };
}
