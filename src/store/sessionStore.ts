import { createStore } from 'zustand/vanilla';

import type { Session } from '../storage/sessionStorage';

export type SignOutReason = 'expired' | 'accountDeleted' | 'unsentChanges';

interface SessionState {
  /** `open`: the account's stores are loaded and accept writes. */
  phase: 'loading' | 'signedOut' | 'storageError' | 'open';
  session?: Session;
  /** Absent after a sign-out that needs no explanation. */
  signOutReason?: SignOutReason;
}

export const sessionStore = createStore<SessionState>(() => ({ phase: 'loading' }));
