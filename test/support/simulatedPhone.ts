import * as crypto from 'node:crypto';
import * as dateFns from 'date-fns';

import { createFakeServices } from './createFakeServices';
import { seedAccount, type AccountSeed } from './seedAccount';
import { startNetworkProxy } from './startNetworkProxy';

/** The exports of these modules are merged into `phone.app`. */
const APP_MODULES = [
  'api/endpoints',
  'storage/writeQueue',
  ...['accountData', 'alertStore', 'athleteStore', 'chatStore', 'clockStore', 'confirmChatAction', 'disputeStore']
    .concat(['entitlementStore', 'fitnessStore', 'raceStore', 'resultActions', 'searchCacheStore', 'sessionStatus'])
    .concat(['sessionStore', 'syncStateStore', 'trackingActions', 'trackingStore'])
    .map((name) => `store/${name}`),
  ...['alerts', 'entitlement', 'scheduler', 'session', 'startRuntime'].map((name) => `sync/${name}`),
];

// Stateless and slow to load, so all launches share them.
const SHARED_PACKAGES = { 'date-fns': dateFns, zod: require('zod'), axios: require('axios') };

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) await phone.dispose();
  jest.useRealTimers();
});

/** Sets the date and time, which then stand still. Timers keep running. */
export function setNow(timestamp: string) {
  const timerNames = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'];
  const doNotFake = [...timerNames, 'nextTick', 'queueMicrotask', 'hrtime', 'performance'];
  jest.useFakeTimers({ now: new Date(timestamp), doNotFake });
}

/** Resolves when the state of `store` satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

function createAsyncStorage(storage: Map<string, string>, isKilled: () => boolean) {
  const multiSet = jest.fn(async (pairs) => pairs.forEach(([key, text]) => storage.set(key, text)));
  return {
    getAllKeys: jest.fn(async () => [...storage.keys()]),
    getItem: jest.fn(async (key) => storage.get(key) ?? null),
    setItem: (key, text) => multiSet([[key, text]]),
    multiSet,
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => storage.delete(key))),
    // A killed process makes no further call.
    get default() {
      return isKilled() ? new Proxy({}, { get: () => async () => [] }) : this;
    },
    __esModule: true,
  };
}

function createEventSource() {
  const listeners = new Set<(event: unknown) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A phone with its own storage, token and connection. Each launch loads a new instance of the app's data layer. */
export async function createPhone() {
  const network = await startNetworkProxy();
  const connectionEvents = createEventSource();
  const appStateEvents = createEventSource();
  let killApp;

  function loadApp() {
    let isKilled = false;
    phone.asyncStorage = createAsyncStorage(phone.storage, () => isKilled);
    const AppState = { addEventListener: (_, listener) => ({ remove: appStateEvents.subscribe(listener) }) };
    const modules = {
      ...SHARED_PACKAGES,
      '@react-native-async-storage/async-storage': phone.asyncStorage,
      '@react-native-community/netinfo': { configure: jest.fn(), addEventListener: connectionEvents.subscribe },
      'expo-crypto': crypto,
      'expo-localization': { getLocales: () => [phone.locale] },
      'react-native': { AppState },
    };
    jest.resetModules();
    for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);
    phone.app = Object.assign({}, ...APP_MODULES.map((name) => require(`../../src/${name}`)));
    return () => (isKilled = true);
  }

  const phone = {
    app: undefined,
    asyncStorage: undefined,
    storage: new Map<string, string>(),
    locale: { regionCode: 'DE', measurementSystem: 'metric' },
    services: createFakeServices({ apiBaseUrl: network.url }),
    network,
    getStatus: () => phone.app.sessionStatusStore.getState(),
    setAppState: appStateEvents.emit,
    setOnline(isConnected: boolean) {
      network.setConnected(isConnected);
      connectionEvents.emit({ isConnected });
    },
    /** `prepare` runs after the modules are loaded and before the app starts. */
    async launch(prepare?: () => void) {
      const blockStorage = loadApp();
      prepare?.();
      const { app } = phone;
      const stopRuntime = app.startRuntime(phone.services);
      killApp = () => {
        blockStorage();
        stopRuntime();
        // Clears the retry timer of a failed write.
        return app.flushWrites();
      };
      await waitForState(app.sessionStatusStore, (status) => status !== 'loading');
    },
    /** Ends the app at once. Queued writes are lost. */
    kill: () => killApp(),
    async restart(prepare?: () => void) {
      await phone.app.flushWrites();
      await phone.kill();
      await phone.launch(prepare);
    },
    /** Signs in and waits for the first sync. */
    async signIn(email: string) {
      await phone.app.requestSignInCode(email);
      await phone.app.signIn(email, '000000');
      await phone.app.syncNow();
    },
    async dispose() {
      await phone.kill();
      network.close();
    },
  };
  phones.push(phone);
  await phone.launch();
  return phone;
}

export async function createSignedInPhone(email: string) {
  const phone = await createPhone();
  await phone.signIn(email);
  return phone;
}

/** A phone that is signed in to a new account with `seed`. */
export async function createSeededPhone(seed?: AccountSeed) {
  const account = await seedAccount(process.env.TEST_API_URL, seed);
  return { ...account, phone: await createSignedInPhone(account.email) };
}
