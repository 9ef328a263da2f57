import storedValues from '../fixtures/deviceStorage.json';
import { createPhone, createSeededPhone, createSignedInPhone, setNow } from '../support/simulatedPhone';

const getPace = (phone) => phone.app.fitnessProfileStores.run.getState().entryByKind.thresholdPace?.value;
const addPace = (phone, value) => phone.app.addFitnessNumbers([{ kind: 'thresholdPace', sport: 'run', value }]);
const findKey = (phone, text) => [...phone.storage].find(([, value]) => value.includes(text))[0];

async function restartWithValue(phone, marker, transform) {
  await phone.app.flushWrites();
  const key = findKey(phone, marker);
  const text = transform(phone.storage.get(key));
  await phone.kill();
  phone.storage.set(key, text);
  await phone.launch();
  return { key, text };
}

describe.each([
  ['is truncated', (text) => text.slice(0, -10)],
  ['has an unknown version', (text) => text.replace('"version":1', '"version":99')],
  ['has a field of the wrong type', (text) => text.replace('"value":300', '"value":"300"')],
])('a stored value that %s', (_, transform) => {
  it('is reported, and kept through a retry and a sign-out', async () => {
    const { phone } = await createSeededPhone();
    const { key, text } = await restartWithValue(phone, 'thresholdPace', transform);

    await phone.app.loadSession();
    expect(phone.getStatus()).toBe('storageError');
    addPace(phone, 280);
    await phone.app.signOut();

    expect(phone.storage.get(key)).toBe(text);
  });

  it('is set aside and restored from the account', async () => {
    const { phone } = await createSeededPhone();
    const { text } = await restartWithValue(phone, 'thresholdPace', transform);

    await phone.app.restoreFromAccount();
    await phone.app.syncNow();

    expect(phone.getStatus()).toBe('ready');
    expect(getPace(phone)).toBe(300);
    expect([...phone.storage.values()]).toContain(text);
  });
});

describe('Restore from account', () => {
  it('keeps the unsent changes that are still readable', async () => {
    const { phone } = await createSeededPhone();
    phone.app.updateAthlete({ massKg: 68 });
    await restartWithValue(phone, 'thresholdPace', () => '');

    await phone.app.restoreFromAccount();
    await phone.app.syncNow();

    expect(phone.app.athleteStore.getState().massKg).toBe(68);
  });

  it('leads to sign-in when the stored session is unreadable', async () => {
    const { phone } = await createSeededPhone();
    await restartWithValue(phone, '@example.com', () => '{');
    expect(phone.getStatus()).toBe('storageError');

    await phone.app.restoreFromAccount();

    expect(phone.getStatus()).toBe('signedOut');
  });
});

it('opens on Retry after storage failed to answer once', async () => {
  const { phone } = await createSeededPhone();
  await phone.restart(() => phone.asyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database locked')));
  expect(phone.getStatus()).toBe('storageError');

  await phone.app.loadSession();

  expect(getPace(phone)).toBe(300);
});

describe('full storage', () => {
  function fillStorage(phone, isRefused = (_key) => true) {
    const { multiSet } = phone.asyncStorage;
    const saveValues = multiSet.getMockImplementation();
    multiSet.mockImplementation(async (pairs) => {
      // On iOS, a failed call can have saved some of its values.
      await saveValues(pairs.filter(([key]) => !isRefused(key)));
      if (pairs.some(([key]) => isRefused(key))) throw new Error('Database or disk is full');
    });
    return () => multiSet.mockImplementation(saveValues);
  }

  it('is reported while the edit stays in effect', async () => {
    const { phone } = await createSeededPhone();
    fillStorage(phone);

    addPace(phone, 280);
    await phone.app.flushWrites();

    expect(phone.app.writeFailureStore.getState().error.message).toBe('Database or disk is full');
    expect(getPace(phone)).toBe(280);
  });

  it('receives the edit by itself once there is space', async () => {
    const { phone } = await createSeededPhone();
    phone.setOnline(false);
    const freeStorage = fillStorage(phone);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    addPace(phone, 280);
    await phone.app.flushWrites();

    freeStorage();
    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.app.writeFailureStore.getState()).toBeUndefined();
    expect([...phone.storage.values()].join()).toContain('"value":280');
  });

  it('never holds a cursor past records that it refused', async () => {
    const { phone, email } = await createSeededPhone();
    const otherPhone = await createSignedInPhone(email);
    addPace(otherPhone, 280);
    await otherPhone.app.syncNow();
    fillStorage(phone, (key) => key.includes('fitnessNumber'));
    await phone.app.syncNow();

    await phone.restart();
    await phone.app.syncNow();

    expect(getPace(phone)).toBe(280);
  });

  it('never pairs a new token with the previous account', async () => {
    const { phone } = await createSeededPhone();
    const { email } = await createSeededPhone({ numbers: [] });
    await phone.services.tokenStore.deleteToken();
    await phone.restart(() => fillStorage(phone));
    await phone.signIn(email);

    await phone.restart();

    expect(phone.getStatus()).toBe('signedOut');
  });
});

describe('a long history', () => {
  async function createPhoneWithMessages(messageCount) {
    const { phone } = await createSeededPhone();
    phone.setOnline(false);
    const updatedAt = new Date().toISOString();
    const data = { role: 'user', text: 'x'.repeat(200), at: updatedAt };
    const records = Array.from({ length: messageCount }, () => ({ id: crypto.randomUUID(), updatedAt, data }));
    phone.app.chatMessageCollection.applySyncOutcome([], records);
    await phone.app.flushWrites();
    return phone;
  }

  it('keeps every value below 0.5 MB with 10 chat messages a day for 10 years', async () => {
    const phone = await createPhoneWithMessages(36_500);

    expect(Math.max(...[...phone.storage.values()].map((text) => text.length))).toBeLessThan(500_000);
  });

  it('has one value rewritten by an edit', async () => {
    const phone = await createPhoneWithMessages(1000);
    phone.asyncStorage.multiSet.mockClear();

    phone.app.addChatMessage({ role: 'user', text: 'drop the spring half' });
    await phone.app.flushWrites();

    expect(phone.asyncStorage.multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([1]);
  });
});

// The fixture is version 1 of every stored value. Never regenerate it: a format change needs a migration.
it('opens the committed device storage whole', async () => {
  const phone = await createPhone();
  phone.setOnline(false);
  await phone.kill();
  setNow('2027-01-11T12:00:00Z');
  for (const [key, value] of Object.entries(storedValues)) phone.storage.set(key, JSON.stringify(value));
  await phone.services.tokenStore.setToken('fixture-token');

  await phone.launch();

  const { app } = phone;
  expect(phone.getStatus()).toBe('ready');
  expect(app.athleteStore.getState()).toMatchObject({ massKg: 75, homeCity: 'Manchester' });
  expect(app.fitnessNumberCollection.records.getState()).toHaveLength(7);
  expect(getPace(phone)).toBe(290);
  expect(app.goalRaceViewStore.getState().race.coursePath).toHaveLength(22);
  expect(app.completedRaceViewStore.getState()).toMatchObject([
    { result: { finishSec: 3030, insideRange: true }, frozenPrediction: { midSec: 2985 } },
  ]);
  expect(app.readinessPointCollection.getState().get('dev-skyline:2027-01-11')).toBeDefined();
  expect(app.chatMessageListStore.getState()).toHaveLength(2);
  expect(app.tierStore.getState()).toBe('season');
  expect(app.searchCacheStore.getState().races).toHaveLength(1);
  expect(app.alertListStore.getState()).toHaveLength(1);
  expect(app.alertMatchListStore.getState()).toHaveLength(1);
  expect(app.alertUsageStore.getState()).toEqual({ sentCount: 1 });
  expect(app.queuedDisputeStore.getState()).toHaveLength(1);
  expect(app.unsentReceiptStore.getState()).toHaveLength(1);
});
