import { formatDaysAgo } from '../dates/formatDate';
import { getNumberLabel } from '../fitness/numberLabels';
import { getReadinessTargets, type ReadinessFactor } from '../fitness/readinessGains';
import { roundToTotal } from '../units/decimal';
import { formatDistance, formatTargetDistance } from '../units/quantity';
import type { ExplanationInputs } from './explainTime';
import { MAX_READINESS_POINTS, SHORT_NOTICE } from './modelParameters';
import type { Prediction } from './predictRace';

interface ReadinessTerm {
  factor: ReadinessFactor;
  label: string;
  detail: string;
  points: number;
  maxPoints: number;
}

interface FitAdjustment {
  factor: 'cutoff' | 'shortNotice' | 'floor';
  label: string;
  detail: string;
  /** Negative for a penalty. */
  points: number;
}

/** The terms of readiness. Their whole points sum to `readiness`. */
export function listReadinessTerms({ race, fitness, prediction, unitSystem }: ExplanationInputs): ReadinessTerm[] {
  const { weeklyPoints, longestPoints, freshnessPoints } = prediction.breakdown;
  const points = roundToTotal([weeklyPoints, longestPoints, freshnessPoints], prediction.readiness);
  const targets = getReadinessTargets(race.distanceKm);
  const describeProgress = (actualKm: number, targetKm: number): string =>
    `${formatDistance(actualKm, unitSystem)}, full marks at ${formatTargetDistance(targetKm, unitSystem)}`;

  const terms: Pick<ReadinessTerm, 'factor' | 'label' | 'detail'>[] = [
    {
      factor: 'weekly',
      label: getNumberLabel('weeklyKm', race.sport),
      detail: describeProgress(fitness.avgWeeklyKm, targets.avgWeeklyKm),
    },
    {
      factor: 'longest',
      label: getNumberLabel('longestKm', race.sport),
      detail: describeProgress(fitness.longestKm, targets.longestKm),
    },
    { factor: 'freshness', label: 'Fresh numbers', detail: `Updated ${formatDaysAgo(fitness.daysSinceLastUpdate)}` },
  ];
  return terms.map((term, index) => ({
    ...term,
    points: points[index] ?? 0,
    maxPoints: MAX_READINESS_POINTS[term.factor],
  }));
}

/** The steps from `readiness` to `fitScore`. Empty when no penalty applies. */
export function listFitAdjustments({ breakdown, readiness, fitScore }: Prediction): FitAdjustment[] {
  const { cutoffPenalty, shortNoticePenalty } = breakdown;
  const adjustments: FitAdjustment[] = [
    {
      factor: 'cutoff',
      label: 'Cutoff',
      detail: 'The slow end of your range misses the cutoff',
      points: -cutoffPenalty,
    },
    {
      factor: 'shortNotice',
      label: 'Short notice',
      detail: `Under ${SHORT_NOTICE.days / 7} weeks away, with readiness below ${SHORT_NOTICE.minReadiness}`,
      points: -shortNoticePenalty,
    },
    {
      factor: 'floor',
      label: 'Lowest score',
      detail: 'A fit score stops at 0',
      points: fitScore - (readiness - cutoffPenalty - shortNoticePenalty),
    },
  ];
  return adjustments.filter((adjustment) => adjustment.points !== 0);
}
