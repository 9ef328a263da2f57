import { athleteStore } from './athleteStore';
import { deriveStore } from './core/derivedStore';
import { sessionStore } from './sessionStore';
import { syncStateStore } from './syncStateStore';

export type SessionStatus = 'loading' | 'signedOut' | 'restoring' | 'storageError' | 'onboarding' | 'ready';

export const sessionStatusStore = deriveStore(
  [sessionStore, syncStateStore, athleteStore],
  ({ phase }, { isRestored }, { isOnboarded }): SessionStatus => {
    if (phase !== 'open') return phase;
    if (!isRestored) return 'restoring';
    return isOnboarded ? 'ready' : 'onboarding';
  },
);
