import type { RaceDetail } from '../../api/schema.generated';
import { useCachedRace, useTrackedRace } from '../tracking/useTrackedRaces';

/** A race that a chat message names, with the athlete's date correction. Undefined until a new phone has fetched it. */
export function useChatRace(raceId: string): RaceDetail | undefined {
  const view = useTrackedRace(raceId);
  const cachedRace = useCachedRace(raceId);
  return view?.race ?? cachedRace;
}
