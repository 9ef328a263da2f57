import type { UnitSystem } from '../../api/schema.generated';
import { STANDARD_RUN_DISTANCES } from '../fitness/equivalentTimes';
import { suggestHours } from '../results/describeResult';
import { SECONDS_PER_MINUTE } from '../units/duration';
import type { ParsedInput } from './InputField';
import { getQuantityField } from './quantityFields';
import { derivePaceFromRace, FINISH_TIME_FIELD } from './timeFields';

export const OTHER_DISTANCE_LABEL = 'Other';

/** `paceSource` is `pace` or `race`. `raceChoice` is the label of a standard distance, or `OTHER_DISTANCE_LABEL`. */
export const EMPTY_RECENT_RACE_TEXTS = { paceSource: 'pace', raceChoice: '10K', raceDistance: '', raceTime: '' };

type RecentRaceTexts = Partial<typeof EMPTY_RECENT_RACE_TEXTS>;

function readDistance({ raceChoice, raceDistance = '' }: RecentRaceTexts, unitSystem: UnitSystem): ParsedInput {
  const standardDistance = STANDARD_RUN_DISTANCES.find(({ label }) => label === raceChoice);
  if (standardDistance) return { value: standardDistance.distanceKm };
  return getQuantityField('recentRaceKm', unitSystem).parse(raceDistance);
}

function readPace(distanceKm: number, finishSec: number, unitSystem: UnitSystem): ParsedInput {
  const isValidAsHours = derivePaceFromRace(distanceKm, finishSec * SECONDS_PER_MINUTE, unitSystem).error === undefined;
  const error = isValidAsHours ? suggestHours({ sport: 'run', distanceKm }, finishSec) : undefined;
  return error === undefined ? derivePaceFromRace(distanceKm, finishSec, unitSystem) : { error };
}

/** The unrounded threshold pace in s/km that the race implies, or the errors by field name. */
export function readRecentRace(
  texts: RecentRaceTexts,
  unitSystem: UnitSystem,
): { value?: number; errorByName?: Record<string, string> } {
  const distance = readDistance(texts, unitSystem);
  if (distance.error !== undefined) return { errorByName: { raceDistance: distance.error } };

  const time = FINISH_TIME_FIELD.parse(texts.raceTime ?? '');
  const pace = time.error === undefined ? readPace(distance.value, time.value, unitSystem) : time;
  return pace.error === undefined ? { value: pace.value } : { errorByName: { raceTime: pace.error } };
}
