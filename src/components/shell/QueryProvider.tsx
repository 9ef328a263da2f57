import { onlineManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useSession } from '../../hooks/account/useSession';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { reportUnexpectedError } from '../../sync/runtimeServices';

const STALE_TIME_MS = 60_000;

/** A request fails at once, online or not, so that its screen can say so and offer a retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportUnexpectedError(error, 'query') }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const accountId = useSession()?.accountId;
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => (accountId === undefined ? undefined : () => queryClient.clear()), [accountId, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
