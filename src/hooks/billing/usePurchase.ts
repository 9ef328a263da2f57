import { useEffect, useRef, useState } from 'react';

import { type PurchaseKind, type PurchaseResult, requestSeason } from '../../sync/purchase';
import { useSubscription } from './useTier';

const SLOW_NOTICE_DELAY_MS = 3000;
const PURCHASE_TIMEOUT_MS = 20_000;

export type PurchaseStatus = PurchaseResult | 'idle' | 'waiting' | 'slow' | 'timedOut';

export interface Purchase {
  status: PurchaseStatus;
  /** The request that is waiting for an answer. */
  busyKind: PurchaseKind | undefined;
  /** Ignored while a request is waiting, so that a double tap has one effect. */
  start: (kind: PurchaseKind) => void;
}

/** Tracks one purchase or restore at a time. The timeout allows a new attempt, but a late answer still counts. */
export function usePurchase(): Purchase {
  const { hasUnsentReceipt } = useSubscription();
  const [attempt, setAttempt] = useState<{ kind: PurchaseKind; status: PurchaseStatus }>({
    kind: 'purchase',
    status: hasUnsentReceipt ? 'queued' : 'idle',
  });
  const requestRef = useRef<Promise<PurchaseResult>>(undefined);
  const isBusyRef = useRef(false);
  const busyKind = attempt.status === 'waiting' || attempt.status === 'slow' ? attempt.kind : undefined;

  useEffect(() => {
    if (busyKind === undefined) return;

    const slowTimer = setTimeout(() => setAttempt({ kind: busyKind, status: 'slow' }), SLOW_NOTICE_DELAY_MS);
    const timeoutTimer = setTimeout(() => {
      isBusyRef.current = false;
      setAttempt({ kind: busyKind, status: 'timedOut' });
    }, PURCHASE_TIMEOUT_MS);
    return () => [slowTimer, timeoutTimer].forEach(clearTimeout);
  }, [busyKind]);

  async function runAttempt(kind: PurchaseKind): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setAttempt({ kind, status: 'waiting' });
    const request = requestSeason(kind);
    requestRef.current = request;
    const status = await request;
    if (requestRef.current !== request) return;

    isBusyRef.current = false;
    setAttempt({ kind, status });
  }

  function getStatus(): PurchaseStatus {
    if (hasUnsentReceipt && busyKind === undefined) return 'queued';
    // Sync has sent the queued receipt. On the free tier, that means that it did not grant Season.
    if (attempt.status === 'queued') return 'rejected';
    return attempt.status;
  }

  return { status: getStatus(), busyKind, start: (kind) => void runAttempt(kind) };
}
