import type { FitnessSummary, Limiter, UnitSystem } from '../../api/schema.generated';
import { formatSurfaceMix } from '../search/surface';
import { formatDecimal, formatPercent, roundToTotal } from '../units/decimal';
import { formatDuration, formatSignedDuration } from '../units/duration';
import { formatPaceOrSpeed, formatPaceWithUnit } from '../units/pace';
import {
  convertToMetric,
  formatDistance,
  formatElevation,
  formatMass,
  formatPower,
  formatTargetDistance,
} from '../units/quantity';
import { getHourPowerW } from './flatTime';
import { CLIMB_SEC_PER_M, MAX_FRESH_AGE_DAYS, RANGE_MARGIN, TRAINING_RATIO } from './modelParameters';
import { LIMITER_LABELS } from './predictionLabels';
import type { PredictableRace, Prediction } from './predictRace';

/** A prediction with the inputs that produced it, and the units to describe them in. */
export interface ExplanationInputs {
  race: PredictableRace;
  fitness: FitnessSummary;
  prediction: Prediction;
  unitSystem: UnitSystem;
}

type TimeFactor = 'flat' | Exclude<Limiter, 'distance'>;

export interface TimeTerm {
  factor: TimeFactor;
  label: string;
  detail: string;
  seconds: number;
  /** "1:49:08" for the flat time and "+3:12" for an addition. */
  valueText: string;
}

const TIME_FACTORS: TimeFactor[] = ['flat', 'climbing', 'surface', 'endurance'];

function roundTimeTerms({ breakdown, midSec }: Prediction): Record<TimeFactor, number> {
  const [flat = 0, climbing = 0, surface = 0, endurance = 0] = roundToTotal(
    [breakdown.flatSec, breakdown.climbSec, breakdown.surfaceSec, breakdown.enduranceSec],
    midSec,
  );
  return { flat, climbing, surface, endurance };
}

function describeFlatTime({ fitness, unitSystem }: ExplanationInputs): string {
  if (fitness.sport === 'run') {
    return `From your ${formatPaceWithUnit(fitness.thresholdPaceSecPerKm, unitSystem)} threshold pace`;
  }
  const powerAtMass = `${formatPower(getHourPowerW(fitness))} FTP at ${formatMass(fitness.massKg, unitSystem)}`;
  return `From your ${powerAtMass}${fitness.power60mW === undefined ? ', estimated from 20 min power' : ''}`;
}

function describeClimbing({ race, unitSystem }: ExplanationInputs): string {
  if (race.gainM === 0) return 'No climbing';

  const secPerUnit = CLIMB_SEC_PER_M[race.sport] * convertToMetric(1, 'elevation', unitSystem);
  const rate =
    unitSystem === 'metric' ? `${secPerUnit} s a metre` : `${formatDecimal(secPerUnit * 100, 1)} s per 100 ft`;
  return `${formatElevation(race.gainM, unitSystem)} at ${rate}`;
}

function describeEndurance({ race, fitness, prediction, unitSystem }: ExplanationInputs): string {
  const describeShortfall = (subject: string, actualKm: number, ratio: number): string =>
    `${subject} is ${formatDistance(actualKm, unitSystem)} and this race calls for at least ${formatTargetDistance(ratio * race.distanceKm, unitSystem)}`;

  const { isWeeklyShort, isLongestShort } = prediction.breakdown;
  const shortfalls = [
    isWeeklyShort && describeShortfall('Your weekly average', fitness.avgWeeklyKm, TRAINING_RATIO.weekly),
    isLongestShort &&
      describeShortfall(`Your longest ${race.sport}`, fitness.longestKm, TRAINING_RATIO.longestForEndurance),
  ].filter(Boolean);
  return shortfalls.length > 0 ? shortfalls.join('. ') : 'Your training covers this distance';
}

/** The terms of the middle time. Their whole seconds sum to `midSec`. */
export function listTimeTerms(inputs: ExplanationInputs): TimeTerm[] {
  const secondsByFactor = roundTimeTerms(inputs.prediction);
  const detailByFactor: Record<TimeFactor, string> = {
    flat: describeFlatTime(inputs),
    climbing: describeClimbing(inputs),
    surface: formatSurfaceMix(inputs.race.surface),
    endurance: describeEndurance(inputs),
  };
  return TIME_FACTORS.map((factor) => {
    const seconds = secondsByFactor[factor];
    return {
      factor,
      label: factor === 'flat' ? 'Flat time' : LIMITER_LABELS[factor],
      detail: detailByFactor[factor],
      seconds,
      valueText: factor === 'flat' ? formatDuration(seconds) : formatSignedDuration(seconds),
    };
  });
}

export function explainLimiter(inputs: ExplanationInputs): string {
  const { race, prediction, unitSystem } = inputs;
  const { limiter } = prediction;
  if (limiter === 'distance') {
    const paceOrSpeed = formatPaceOrSpeed(race, prediction.midSec, unitSystem);
    return `Nothing on this course slows you much. It comes down to holding ${paceOrSpeed} for ${formatDistance(race.distanceKm, unitSystem)}.`;
  }

  const effect = `adds ${formatDuration(roundTimeTerms(prediction)[limiter])}, more than anything else on this course.`;
  if (limiter === 'climbing') return `${formatElevation(race.gainM, unitSystem)} of gain ${effect}`;
  if (limiter === 'endurance') return `${describeEndurance(inputs)}. That ${effect}`;
  return `${formatDistance((1 - race.surface.road) * race.distanceKm, unitSystem)} off road ${effect}`;
}

/** Why the range is as wide as it is: `{ valueText: '±5%', detail }`. */
export function explainRangeMargin({ breakdown }: Prediction): { valueText: string; detail: string } {
  const reasons = [
    `${formatPercent(RANGE_MARGIN.base)} for race-day variation`,
    breakdown.areNumbersStale &&
      `${formatPercent(RANGE_MARGIN.staleNumbers)} for numbers over ${MAX_FRESH_AGE_DAYS} days old`,
    breakdown.enduranceSec > 0 && `${formatPercent(RANGE_MARGIN.endurance)} for endurance`,
  ].filter(Boolean);
  return { valueText: `±${formatPercent(breakdown.rangeMargin)}`, detail: reasons.join(', plus ') };
}
