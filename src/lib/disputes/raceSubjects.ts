import type { DisputeRequest, Race, UnitSystem } from '../../api/schema.generated';
import { formatRaceDate } from '../dates/formatDate';
import { listReadinessTerms } from '../prediction/explainFit';
import { type ExplanationInputs, listTimeTerms } from '../prediction/explainTime';
import { LIMITER_LABELS } from '../prediction/predictionLabels';
import { formatSurfaceMix } from '../search/surface';
import { formatDurationRange, formatHoursAndMinutes, SECONDS_PER_MINUTE } from '../units/duration';
import { formatDistance, formatElevation } from '../units/quantity';

export type DisputeSubject = Pick<DisputeRequest, 'targetType' | 'targetId' | 'targetLabel' | 'values'>;

/** The prediction as the athlete sees it, with the inputs that an operator needs to reproduce it. */
export function buildPredictionSubject(inputs: ExplanationInputs & { race: Race }): DisputeSubject {
  const { race, prediction } = inputs;
  return {
    targetType: 'prediction',
    targetId: race.id,
    targetLabel: race.name,
    values: [
      { label: 'Predicted finish', value: formatDurationRange(prediction) },
      { label: 'Fit score', value: String(prediction.fitScore) },
      { label: 'Limiter', value: LIMITER_LABELS[prediction.limiter] },
      ...[...listTimeTerms(inputs).slice(0, 1), ...listReadinessTerms(inputs)].map(({ label, detail }) => ({
        label,
        value: detail,
      })),
    ],
  };
}

export function buildRaceSubject(race: Race, unitSystem: UnitSystem, today: string): DisputeSubject {
  const { cutoffMin } = race;
  return {
    targetType: 'race',
    targetId: race.id,
    targetLabel: race.name,
    values: [
      { label: 'Date', value: formatRaceDate(race, today) },
      { label: 'Distance', value: formatDistance(race.distanceKm, unitSystem) },
      { label: 'Gain', value: formatElevation(race.gainM, unitSystem) },
      { label: 'Surface', value: formatSurfaceMix(race.surface) },
      {
        label: 'Cutoff',
        value: cutoffMin === undefined ? 'Unknown' : formatHoursAndMinutes(cutoffMin * SECONDS_PER_MINUTE),
      },
    ],
  };
}
