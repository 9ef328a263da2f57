import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { showSuccess } from '../../actions/feedback';
import { takePendingAction } from '../../actions/openPaywall';
import { useTier } from './useTier';

/**
 * When the tier becomes Season, by a purchase, a restore or a receipt that sync submits, calls `close` and completes
 * the action that opened the Paywall. Unmounting forgets that action.
 */
export function usePaywallCompletion(close: () => void): void {
  const tier = useTier();
  const isFocused = useIsFocused();
  const [initialTier] = useState(tier);
  const hasCompletedRef = useRef(false);
  const shouldComplete = isFocused && initialTier === 'free' && tier === 'season';

  useEffect(() => {
    if (!shouldComplete || hasCompletedRef.current) return;

    hasCompletedRef.current = true;
    const action = takePendingAction();
    close();
    showSuccess('Season is active');
    action?.();
  }, [shouldComplete, close]);

  useEffect(() => () => void takePendingAction(), []);
}
