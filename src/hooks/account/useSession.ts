import type { Session } from '../../storage/sessionStorage';
import { sessionStatusStore, type SessionStatus } from '../../store/sessionStatus';
import { sessionStore, type SignOutReason } from '../../store/sessionStore';
import { useStoreSelection, useStoreValue } from '../core/useStoreValue';

export function useSessionStatus(): SessionStatus {
  return useStoreValue(sessionStatusStore);
}

export function useSession(): Session | undefined {
  return useStoreSelection(sessionStore, (state) => state.session);
}

export function useSignOutReason(): SignOutReason | undefined {
  return useStoreSelection(sessionStore, (state) => state.signOutReason);
}
