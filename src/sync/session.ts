import { hasErrorCode, type ApiRequestError } from '../api/ApiRequestError';
import { setApiSession } from '../api/client';
import { requestAccountDeletion, revokeSession, verifySignInCode } from '../api/endpoints';
import { quarantineValue, type ReadFailure } from '../storage/readValue';
import { readSession, removeSession, saveSession, type Session } from '../storage/sessionStorage';
import {
  closeAccountData,
  openAccountData,
  removeAccountData,
  removeSyncState,
  unsentChangeStore,
} from '../store/accountData';
import { athleteStore } from '../store/athleteStore';
import { updateClock } from '../store/clockStore';
import { sessionStore, type SignOutReason } from '../store/sessionStore';
import { syncStateStore } from '../store/syncStateStore';
import { getRuntimeServices, reportUnexpectedError } from './runtimeServices';
import { startScheduler, stopScheduler, syncNow } from './scheduler';

interface Credentials {
  session: Session;
  token: string;
  /** From the sign-in response. */
  isOnboarded?: boolean;
}

let credentials: Credentials | undefined;
let readFailures: ReadFailure[] = [];
let lastTransition = Promise.resolve();

/** Session changes run one at a time, so that a sign-in cannot interleave with the cleanup of a sign-out. */
function queueTransition(transition: () => Promise<void>): Promise<void> {
  lastTransition = lastTransition.then(transition).catch((error: unknown) => {
    reportUnexpectedError(error, 'session');
    if (sessionStore.getState().phase === 'loading') sessionStore.setState({ phase: 'storageError' });
  });
  return lastTransition;
}

async function attemptStep(step: Promise<void>): Promise<void> {
  await step.catch((error: unknown) => reportUnexpectedError(error, 'session'));
}

function showReadFailures(failures: ReadFailure[], session?: Session): void {
  readFailures = failures;
  failures.forEach(({ error }) => reportUnexpectedError(error, 'readStorage'));
  sessionStore.setState({ phase: 'storageError', session }, true);
}

export function closeSession(): void {
  credentials = undefined;
  readFailures = [];
  setApiSession(undefined);
  stopScheduler();
  closeAccountData();
}

function endSession(options: { shouldRemoveData: boolean; signOutReason?: SignOutReason }): Promise<void> {
  const accountId = credentials?.session.accountId;
  sessionStore.setState({ phase: 'signedOut', signOutReason: options.signOutReason }, true);
  closeSession();
  return queueTransition(async () => {
    await attemptStep(getRuntimeServices().tokenStore.deleteToken());
    await attemptStep(removeSession());
    if (options.shouldRemoveData && accountId !== undefined) await removeAccountData(accountId);
  });
}

function handleUnauthorized(error: ApiRequestError): void {
  const isDeleted = error.code === 'account_deleted';
  void endSession({ shouldRemoveData: isDeleted, signOutReason: isDeleted ? 'accountDeleted' : 'expired' });
}

async function openSession(newCredentials: Credentials): Promise<void> {
  const { session, token, isOnboarded } = newCredentials;
  credentials = newCredentials;
  readFailures = [];
  setApiSession({ token, onUnauthorized: handleUnauthorized });
  updateClock();
  sessionStore.setState({ session });
  const failures = await openAccountData(session.accountId);
  if (credentials !== newCredentials) return closeAccountData();
  if (failures.length > 0) return showReadFailures(failures, session);

  // Onboarding was finished on another phone after this one last synced.
  if (isOnboarded && !athleteStore.getState().isOnboarded) {
    syncStateStore.setValue({ ...syncStateStore.getState(), isRestored: false });
  }
  sessionStore.setState({ phase: 'open', session }, true);
  startScheduler();
}

async function loadStoredSession(): Promise<void> {
  if (credentials !== undefined) return openSession(credentials);

  const { tokenStore } = getRuntimeServices();
  const token = await tokenStore.getToken();
  if (token !== null) {
    const { value: session, failure } = await readSession();
    if (failure !== undefined) return showReadFailures([failure]);
    if (session !== undefined) return openSession({ session, token });
    // iOS keeps the token after an uninstall, and the phone may have changed hands since.
    await attemptStep(tokenStore.deleteToken());
  }
  sessionStore.setState({ phase: 'signedOut' }, true);
}

/** Opens the stored session without using the network. Also the Retry action after a storage error. */
export function loadSession(): Promise<void> {
  return queueTransition(async () => {
    if (sessionStore.getState().phase === 'open') return;
    sessionStore.setState({ phase: 'loading' });
    await loadStoredSession();
  });
}

/** Sets the values that failed to load aside, keeps all others, and downloads the account's data again. */
export function restoreFromAccount(): Promise<void> {
  return queueTransition(async () => {
    if (sessionStore.getState().phase !== 'storageError') return;
    // Without a readable token or session, signing in is the way to the account's data.
    if (credentials === undefined && readFailures.length === 0) return void endSession({ shouldRemoveData: false });

    sessionStore.setState({ phase: 'loading' });
    if (credentials !== undefined) await removeSyncState(credentials.session.accountId);
    for (const failure of readFailures) await quarantineValue(failure);
    await loadStoredSession();
  });
}

async function saveCredentials({ session, token }: Credentials): Promise<void> {
  const { tokenStore } = getRuntimeServices();
  // In this order, the stored token never belongs to another account than the stored session.
  await tokenStore.deleteToken();
  if (await saveSession(session)) await tokenStore.setToken(token);
}

/** Rejects with an `ApiRequestError` if the server refuses `code`. */
export async function signIn(email: string, code: string): Promise<void> {
  const { accountId, email: accountEmail, token, isOnboarded } = await verifySignInCode(email, code);
  const newCredentials = { session: { accountId, email: accountEmail }, token, isOnboarded };
  await queueTransition(async () => {
    if (sessionStore.getState().phase !== 'signedOut') return;
    await attemptStep(saveCredentials(newCredentials));
    try {
      await openSession(newCredentials);
    } catch (error) {
      sessionStore.setState({ phase: 'storageError' });
      throw error;
    }
  });
}

/** Works offline too. If changes could not be sent, the data stays on the phone for the account's next sign-in. */
export async function signOut(): Promise<void> {
  const credentialsAtStart = credentials;
  if (unsentChangeStore.getState().count > 0) await syncNow('changes');
  // A 401 during either request has already ended the session.
  if (credentials === credentialsAtStart) await attemptStep(revokeSession());
  if (credentials !== credentialsAtStart) return;

  const hasUnsentChanges = unsentChangeStore.getState().count > 0;
  // Data that failed to load may contain unsent changes too.
  const shouldRemoveData = sessionStore.getState().phase === 'open' && !hasUnsentChanges;
  await endSession({ shouldRemoveData, signOutReason: hasUnsentChanges ? 'unsentChanges' : undefined });
}

/** Rejects with an `ApiRequestError`, and removes nothing, unless the server confirms the deletion. */
export async function deleteAccount(): Promise<void> {
  try {
    await requestAccountDeletion();
  } catch (error) {
    // Another request, or another phone, learned of the deletion first and has started the cleanup.
    const isDeleted = sessionStore.getState().signOutReason === 'accountDeleted';
    if (!isDeleted || !hasErrorCode(error, 'account_deleted', 'cancelled')) throw error;
    return lastTransition;
  }
  await endSession({ shouldRemoveData: true, signOutReason: 'accountDeleted' });
}
