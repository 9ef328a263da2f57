import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

export interface Refresh {
  isFetching: boolean;
  /** Why the last refresh failed. Null while one is running. */
  error: Error | null;
  retry: () => void;
  /** Props for a list. Its spinner shows only for a refresh that the athlete pulled. */
  pullToRefresh: { refreshing: boolean; onRefresh: () => void };
}

/** Runs `refreshStore`, which writes to a store, on mount and on reconnection. */
export function useRefresh(queryKey: QueryKey, refreshStore: () => Promise<void>): Refresh {
  const [isPulled, setIsPulled] = useState(false);
  const { error, isFetching, refetch } = useQuery({
    queryKey,
    // A query must resolve to something other than undefined.
    queryFn: () => refreshStore().then(() => null),
    staleTime: 0,
  });

  function handlePull(): void {
    setIsPulled(true);
    void refetch().then(() => setIsPulled(false));
  }

  return {
    isFetching,
    error: isFetching ? null : error,
    retry: () => void refetch(),
    pullToRefresh: { refreshing: isPulled, onRefresh: handlePull },
  };
}
