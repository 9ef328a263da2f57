import { createStore } from 'zustand/vanilla';

import type { Session } from '../storage/sessionStorage';

export type SignOutReason = 'expired' | 'accountDeleted';

interface SessionState {
  /** `open`: the account's stores are loaded and accept writes. */
  phase: 'loading' | 'signedOut' | 'storageError' | 'open';
  session?: Session;
  /** Set when the server, not the athlete, ended the session. */
  signOutReason?: SignOutReason;
}

export const sessionStore = createStore<SessionState>(() => ({ phase: 'loading' }));
