import { buildTrackRecord, type TrackRecord } from '../../lib/results/trackRecord';
import { useCompletedRaces } from '../tracking/useTrackedRaces';

export function useTrackRecord(): TrackRecord {
  return buildTrackRecord(useCompletedRaces().flatMap((view) => view.result ?? []));
}
