import type {
  AthleteData,
  ChatMessageData,
  FitnessNumberData,
  PredictionData,
  ReadinessPointData,
  ResultData,
  TrackedRaceData,
} from '../api/schema.generated';

/** The fields that sync needs on every record. `updatedAt` is an ISO timestamp in UTC. */
export interface RecordIdentity {
  id: string;
  updatedAt: string;
}

export type Athlete = AthleteData & RecordIdentity;
export type FitnessNumber = FitnessNumberData & RecordIdentity;
export type TrackedRace = TrackedRaceData & RecordIdentity;
export type FrozenPrediction = PredictionData & RecordIdentity;
export type ReadinessPoint = ReadinessPointData & RecordIdentity;
export type Result = ResultData & RecordIdentity;
export type ChatMessage = ChatMessageData & RecordIdentity;
