import { useQuery, useQueryClient } from '@tanstack/react-query';

import { openRaceDetail } from '../../actions/navigation';
import { fetchRace } from '../../api/endpoints';
import type { Race, RaceDetail } from '../../api/schema.generated';
import { updateCachedRace } from '../../store/raceStore';
import { useCachedRace } from '../tracking/useTrackedRaces';

function getRaceQueryKey(raceId: string): string[] {
  return ['race', raceId];
}

interface RaceDetailState {
  /** The catalog's race, without the athlete's date correction. */
  race: RaceDetail | undefined;
  error: Error | null;
  retry: () => void;
}

/** Returns the phone's copy of the race at once if there is one, and refreshes it from the catalog. */
export function useRaceDetail(raceId: string): RaceDetailState {
  const cachedRace = useCachedRace(raceId);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: getRaceQueryKey(raceId),
    queryFn: async ({ signal }) => {
      const race = await fetchRace(raceId, signal);
      updateCachedRace(race);
      return race;
    },
  });
  return { race: cachedRace ?? data, error: isFetching ? null : error, retry: () => void refetch() };
}

/** Returns a function that opens Race detail with the row's data, so that it shows at once and works offline. */
export function useOpenRace(): (race: Race) => void {
  const queryClient = useQueryClient();
  return (race) => {
    const queryKey = getRaceQueryKey(race.id);
    if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, race, { updatedAt: 0 });
    openRaceDetail(race.id);
  };
}
