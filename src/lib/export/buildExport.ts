import type { Alert, AlertMatch, Dispute, PredictionData, RaceDetail, Tier } from '../../api/schema.generated';
import type { PlanBlock } from '../plan/buildSeasonPlan';
import type {
  Athlete,
  ChatMessage,
  FitnessNumber,
  FrozenPrediction,
  ReadinessPoint,
  Result,
  TrackedRace,
} from '../records';
import { snapshotInputs } from '../tracking/frozenPrediction';
import type { TrackedRaceView } from '../tracking/trackedRaceView';

const FORMAT_VERSION = 1;

type ExportedPrediction = PredictionData & { id: string; isFrozen: boolean };

/** The entities that are exported as they are stored. */
interface StoredEntities {
  fitnessNumbers: FitnessNumber[];
  trackedRaces: TrackedRace[];
  readinessPoints: ReadinessPoint[];
  results: Result[];
  alerts: Alert[];
  disputes: (Omit<Dispute, 'status'> & { status: Dispute['status'] | 'queued' })[];
  chatMessages: ChatMessage[];
}

export interface ExportInputs extends StoredEntities {
  exportedAt: string;
  athlete: Athlete & { email: string; tier: Tier };
  cachedRaces: RaceDetail[];
  activeViews: TrackedRaceView[];
  frozenPredictions: FrozenPrediction[];
  alertMatches: AlertMatch[];
  planBlocks: PlanBlock[];
}

export interface AccountExport extends StoredEntities, Pick<ExportInputs, 'exportedAt' | 'athlete'> {
  formatVersion: number;
  races: RaceDetail[];
  predictions: ExportedPrediction[];
  alertSends: { id: string; alertId?: string; raceId: string; sentAt: string }[];
  planBlocks: (PlanBlock & { id: string })[];
}

function listLivePredictions(activeViews: TrackedRaceView[], computedAt: string): ExportedPrediction[] {
  return activeViews.flatMap(({ race, trackedRace, prediction, fitness, frozenPrediction }) => {
    if (frozenPrediction || !prediction || !fitness) return [];

    const { breakdown, ...values } = prediction;
    return {
      id: race.id,
      raceId: race.id,
      trackedRaceId: trackedRace.id,
      raceDate: race.date,
      ...values,
      inputsSnapshot: snapshotInputs(race, fitness),
      computedAt,
      isFrozen: false,
    };
  });
}

/** Each race once. A cached copy has more detail than the copy in an alert match, so it wins. */
function listRaces(cachedRaces: RaceDetail[], alertMatches: AlertMatch[]): RaceDetail[] {
  const races = [...alertMatches.map((match) => match.race), ...cachedRaces];
  return [...new Map(races.map((race) => [race.id, race])).values()];
}

export function buildExport(inputs: ExportInputs): AccountExport {
  const { cachedRaces, activeViews, frozenPredictions, alertMatches, planBlocks, ...unchangedInputs } = inputs;
  return {
    formatVersion: FORMAT_VERSION,
    ...unchangedInputs,
    races: listRaces(cachedRaces, alertMatches),
    predictions: [
      ...frozenPredictions.map((prediction) => ({ ...prediction, isFrozen: true })),
      ...listLivePredictions(activeViews, inputs.exportedAt),
    ],
    alertSends: alertMatches.flatMap(({ id, alertId, race, sentAt }) =>
      sentAt === undefined ? [] : { id, alertId, raceId: race.id, sentAt },
    ),
    planBlocks: planBlocks.map((block) => ({ id: `${block.kind}:${block.start}`, ...block })),
  };
}
