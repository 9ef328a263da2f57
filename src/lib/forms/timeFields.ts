import type { UnitSystem } from '../../api/schema.generated';
import { calculateThresholdPace } from '../prediction/flatTime';
import { formatDuration, formatMinutesAndSeconds, parseDuration, SECONDS_PER_HOUR } from '../units/duration';
import { convertPaceFromMetric, formatPace, formatPaceWithUnit, getPaceUnit, parsePace } from '../units/pace';
import { isWithinLimits, type InputField, type Limits, type ParsedInput } from './InputField';
import { DURATION_MASK, PACE_MASK } from './timeMasks';

export const PACE_LIMITS_SEC_PER_KM: Limits = { min: 150, max: 900 };
const DURATION_LIMIT_HOURS = 48;

/** Converted limits are rounded inwards, so that the paces in the message are accepted. */
function describePaceLimits(unitSystem: UnitSystem): string {
  const minSec = Math.ceil(convertPaceFromMetric(PACE_LIMITS_SEC_PER_KM.min, unitSystem));
  const maxSec = Math.floor(convertPaceFromMetric(PACE_LIMITS_SEC_PER_KM.max, unitSystem));
  return `Pace must be between ${formatMinutesAndSeconds(minSec)} and ${formatMinutesAndSeconds(maxSec)}`;
}

export function getPaceField(unitSystem: UnitSystem): InputField {
  return {
    unit: getPaceUnit(unitSystem),
    keyboardType: 'number-pad',
    mask: PACE_MASK,
    format: (secPerKm) => formatPace(secPerKm, unitSystem),
    parse: (text) => {
      const value = parsePace(text, unitSystem);
      if (value === null) return { error: 'Enter your pace as minutes and seconds (00 to 59), like 5:30' };
      return isWithinLimits(value, PACE_LIMITS_SEC_PER_KM) ? { value } : { error: describePaceLimits(unitSystem) };
    },
  };
}

function createDurationField(label: string): InputField {
  return {
    unit: '',
    keyboardType: 'number-pad',
    mask: DURATION_MASK,
    format: formatDuration,
    parse: (text) => {
      const value = parseDuration(text);
      if (value === null) return { error: 'Enter a time like 50:30 or 3:45:00, with minutes and seconds up to 59' };
      if (value > 0 && value < DURATION_LIMIT_HOURS * SECONDS_PER_HOUR) return { value };
      return { error: `${label} must be above zero and under ${DURATION_LIMIT_HOURS} hours` };
    },
  };
}

export const FINISH_TIME_FIELD = createDurationField('Finish time');
export const TARGET_TIME_FIELD = createDurationField('Target time');

/** The threshold pace that a recent flat race implies. `unitSystem` applies to the message only. */
export function derivePaceFromRace(distanceKm: number, finishSec: number, unitSystem: UnitSystem): ParsedInput {
  const value = calculateThresholdPace(distanceKm, finishSec);
  if (isWithinLimits(value, PACE_LIMITS_SEC_PER_KM)) return { value };
  return { error: `That works out at ${formatPaceWithUnit(value, unitSystem)}. Check the distance and the time` };
}
