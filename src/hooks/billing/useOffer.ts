import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import type { Billing, OfferOutcome } from '../../services/billing';
import { reportUnexpectedError } from '../../sync/runtimeServices';

const OFFER_TIMEOUT_MS = 10_000;

/** `failed`: the store threw an error or did not answer in time. */
export type OfferState = OfferOutcome | { status: 'loading' | 'failed' };

function fetchOffer(billing: Billing): Promise<OfferState> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'failed' }), OFFER_TIMEOUT_MS);
    billing
      .getOffer()
      .then(resolve, (error: unknown) => {
        reportUnexpectedError(error, 'getOffer');
        resolve({ status: 'failed' });
      })
      .finally(() => clearTimeout(timer));
  });
}

/** Asks the store for its price each time the caller mounts, and again when the phone reconnects. */
export function useOffer(): { offerState: OfferState; retry: () => void } {
  const { billing } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['offer'],
    queryFn: () => fetchOffer(billing),
    staleTime: 0,
    gcTime: 0,
  });
  const isLoading = data === undefined || (isFetching && data.status !== 'available');
  return { offerState: isLoading ? { status: 'loading' } : data, retry: () => void refetch() };
}
