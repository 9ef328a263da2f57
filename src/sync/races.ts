import { fetchRaceBatch } from '../api/endpoints';
import { chatMessageCollection } from '../store/chatStore';
import { todayStore } from '../store/clockStore';
import { raceCollection } from '../store/raceStore';
import { trackedRaceCollection, trackedRaceViewStore } from '../store/trackingStore';
import { splitIntoBatches } from './splitIntoBatches';

/** A race with a course path is up to 20 kB, and a batch must download within the request timeout. */
const MAX_BATCH_RACE_COUNT = 50;

/** The cached copies that a refresh replaced. A copy from a search row or from chat lacks the course path. */
const refreshedRaces = new WeakSet<object>();

function listChatRaceIds(): string[] {
  return chatMessageCollection.records
    .getState()
    .flatMap(({ proposedAction, candidateRaceIds = [] }) => [proposedAction?.raceId ?? [], candidateRaceIds].flat());
}

function isRefreshed(raceId: string): boolean {
  const race = raceCollection.getState().get(raceId);
  return race !== undefined && refreshedRaces.has(race);
}

/**
 * Downloads the races that records name but the phone lacks, and refreshes the active and upcoming ones: all of
 * them, or with `isFullRefresh` false only those that have not been refreshed since the app started.
 */
export async function refreshRaces(isFullRefresh: boolean): Promise<void> {
  const trackedRaces = trackedRaceCollection.records.getState();
  const missingIds = [...trackedRaces.map(({ raceId }) => raceId), ...listChatRaceIds()].filter(
    (raceId) => raceCollection.getState().get(raceId) === undefined,
  );
  const staleIds = trackedRaceViewStore
    .getState()
    .filter(({ isActive, result, race }) => isActive || (!result && race.date >= todayStore.getState()))
    .map(({ race }) => race.id)
    .filter((raceId) => isFullRefresh || !isRefreshed(raceId));

  for (const ids of splitIntoBatches([...new Set([...missingIds, ...staleIds])], MAX_BATCH_RACE_COUNT)) {
    const { races } = await fetchRaceBatch(ids);
    raceCollection.mergeItems(races);
    for (const race of races) refreshedRaces.add(raceCollection.getState().get(race.id) ?? race);
  }
}
