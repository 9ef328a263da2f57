import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { setApiBaseUrl } from '../api/client';
import { flushWrites, writeFailureStore } from '../storage/writeQueue';
import { unsentChangeStore } from '../store/accountData';
import { updateClock } from '../store/clockStore';
import { startRecordingPredictions } from '../store/recordPredictions';
import { sessionStore } from '../store/sessionStore';
import { onlineStore } from '../store/syncStateStore';
import { reportUnexpectedError, setRuntimeServices, type RuntimeServices } from './runtimeServices';
import { syncNow } from './scheduler';
import { closeSession, loadSession } from './session';

const CLOCK_INTERVAL_MS = 60_000;

/** Ticks at the start of each minute, which includes midnight in every time zone. */
function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    updateClock();
    timer = setTimeout(handleTick, CLOCK_INTERVAL_MS - (Date.now() % CLOCK_INTERVAL_MS));
  }
  handleTick();
  return () => clearTimeout(timer);
}

function watchAppState(): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      updateClock();
      void syncNow();
    } else if (appState === 'background') {
      void flushWrites();
      if (unsentChangeStore.getState().count > 0) void syncNow('changes');
    }
  });
  return () => subscription.remove();
}

function watchConnection(): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = onlineStore.getState();
    const isOnline = isConnected !== false;
    onlineStore.setState(isOnline, true);
    if (isOnline && !wasOnline) void syncNow();
  });
}

function reportWriteFailures(): () => void {
  return writeFailureStore.subscribe((failure) => {
    if (failure !== undefined) reportUnexpectedError(failure.error, 'writeStorage');
  });
}

/** Loads the stored session and keeps the clock, predictions and sync running. Returns the function that stops it. */
export function startRuntime(services: RuntimeServices): () => void {
  setRuntimeServices(services);
  setApiBaseUrl(services.apiBaseUrl);
  // The default reachability probe would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stoppers = [
    startClock(),
    watchAppState(),
    watchConnection(),
    reportWriteFailures(),
    startRecordingPredictions(),
  ];
  void loadSession();

  return () => {
    stoppers.forEach((stop) => stop());
    sessionStore.setState({ phase: 'loading' }, true);
    closeSession();
  };
}
