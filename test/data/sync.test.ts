import { randomUUID } from 'node:crypto';

import { buildFitnessNumber } from '../support/builders';
import { createSeededPhone, createSignedInPhone, setNow, waitForState } from '../support/simulatedPhone';

const getEntries = (phone) => phone.app.fitnessProfileStores.run.getState().entryByKind;
const getActiveIds = (phone) => phone.app.activeRaceViewStore.getState().map((view) => view.race.id);
const getPendingCount = (phone) => phone.app.unsentChangeStore.getState().count;
const listSyncRequests = (phone) => phone.network.requests.filter(({ path }) => path === '/sync');
const addPace = (phone, value) => phone.app.addFitnessNumbers([{ kind: 'thresholdPace', sport: 'run', value }]);

async function createTwoPhones(seed) {
  const { phone, email, races } = await createSeededPhone(seed);
  const phones = [phone, await createSignedInPhone(email)];
  for (const each of phones) each.setOnline(false);
  return { first: phones[0], second: phones[1], races };
}

async function reconnect(...phones) {
  for (const phone of [...phones, ...phones]) {
    phone.setOnline(true);
    await phone.app.syncNow();
  }
}

function advanceClock(minuteCount) {
  setNow(new Date(Date.now() + minuteCount * 60_000).toISOString());
}

describe('two phones that edit offline', () => {
  it('both end up with both edits', async () => {
    const { first, second } = await createTwoPhones();
    addPace(first, 280);
    second.app.addFitnessNumbers([{ kind: 'longestKm', sport: 'run', value: 25 }]);

    await reconnect(first, second);

    for (const phone of [first, second]) {
      expect(getEntries(phone)).toMatchObject({ thresholdPace: { value: 280 }, longestKm: { value: 25 } });
    }
  });

  it('keep the later edit of one record, whichever syncs last', async () => {
    const { first, second } = await createTwoPhones();
    first.app.updateAthlete({ massKg: 70 });
    advanceClock(1);
    second.app.updateAthlete({ massKg: 72 });

    await reconnect(second, first);

    expect([first, second].map((phone) => phone.app.athleteStore.getState().massKg)).toEqual([72, 72]);
  });

  it('agree on the newer goal', async () => {
    const { first, second, races } = await createTwoPhones({
      trackedRaces: [{ name: 'Spring Half' }, { name: 'Canal Flat 10K' }],
    });
    first.app.setGoalRace(races[0]);
    advanceClock(1);
    second.app.setGoalRace(races[1]);

    await reconnect(second, first);

    const goalIds = [first, second].map((phone) => phone.app.goalRaceViewStore.getState().race.id);
    expect(goalIds).toEqual(['dev-flat-10k', 'dev-flat-10k']);
  });

  it('do not bring back the older goal when the newer one is dropped', async () => {
    const { first, second, races } = await createTwoPhones({
      trackedRaces: [{ name: 'Spring Half' }, { name: 'Canal Flat 10K' }],
    });
    first.app.setGoalRace(races[0]);
    advanceClock(1);
    second.app.setGoalRace(races[1]);
    await reconnect(first, second);

    first.app.dropRace('dev-flat-10k');

    expect(first.app.goalRaceViewStore.getState()).toBeUndefined();
  });

  it('keep a result when the other phone edits its race later', async () => {
    const { first, second } = await createTwoPhones({
      trackedRaces: [{ name: 'Spring Half', dateOverride: '2026-01-04' }],
    });
    first.app.saveResult('r_102', { didFinish: true, finishSec: 6600, effort: 7 });
    advanceClock(1);
    second.app.setRaceTarget('r_102', { targetSec: 6500 });

    await reconnect(first, second);

    expect(second.app.getTrackedRaceView('r_102')).toMatchObject({
      trackedRace: { status: 'completed' },
      result: { finishSec: 6600 },
    });
  });

  it('keep all races and ask for a choice when they exceed the free limit together', async () => {
    const { phone: first, email } = await createSeededPhone({ trackedRaces: [{ name: 'Spring Half' }] });
    const second = await createSignedInPhone(email);
    first.app.trackRace(await first.app.fetchRace('dev-flat-10k'));
    second.app.trackRace(await second.app.fetchRace('dev-hill-10k'));

    await reconnect(first, second);

    expect(getActiveIds(first)).toEqual(['dev-flat-10k', 'dev-hill-10k', 'r_102']);
    expect(first.app.raceAllowanceStore.getState()).toEqual({ needsChoice: true, readOnlyRaceIds: ['r_102'] });
  });

  it('share a deletion', async () => {
    const { first, second } = await createTwoPhones();
    first.app.deleteFitnessNumber(getEntries(first).thresholdPace.id);

    await reconnect(first, second);

    expect(getEntries(second).thresholdPace).toBeUndefined();
  });

  it('keep an edit of a version from a phone whose clock is ahead', async () => {
    const { first, second } = await createTwoPhones();
    advanceClock(3);
    first.app.updateAthlete({ massKg: 70 });
    advanceClock(-3);
    await reconnect(first, second);

    second.app.updateAthlete({ massKg: 72 });
    await reconnect(second, first);

    expect(first.app.athleteStore.getState().massKg).toBe(72);
  });
});

describe('a sync request', () => {
  it('is repeated without duplicates when its response is lost', async () => {
    const { phone, email } = await createSeededPhone({ numbers: [] });
    addPace(phone, 280);
    phone.network.interceptNext('/sync', (forward) => forward().then(() => undefined));
    expect(await phone.app.syncNow()).toBe(false);
    expect(getPendingCount(phone)).toBe(1);

    await phone.app.syncNow();

    const secondPhone = await createSignedInPhone(email);
    expect(secondPhone.app.fitnessNumberCollection.records.getState()).toHaveLength(1);
    expect(getPendingCount(phone)).toBe(0);
  });

  it('leaves an edit made during it pending', async () => {
    const { phone, email } = await createSeededPhone();
    phone.app.updateAthlete({ massKg: 70 });
    phone.network.interceptNext('/sync', (forward) => {
      phone.app.updateAthlete({ massKg: 71 });
      return forward();
    });

    await phone.app.syncNow();
    await phone.app.syncNow();

    expect((await createSignedInPhone(email)).app.athleteStore.getState().massKg).toBe(71);
  });

  it('resumes after the last accepted batch when the connection is lost', async () => {
    const { phone, email } = await createSeededPhone();
    for (let index = 0; index < 250; index += 1) phone.app.addChatMessage({ role: 'user', text: `Message ${index}` });
    phone.network.interceptNext('/sync', (forward) => forward());
    phone.network.interceptNext('/sync', async () => undefined);
    await phone.app.syncNow();
    expect(getPendingCount(phone)).toBe(150);

    await phone.restart();
    await phone.app.syncNow();

    expect((await createSignedInPhone(email)).app.chatMessageListStore.getState()).toHaveLength(250);
  });

  it('stays below the body limit with the longest texts', async () => {
    const { phone } = await createSeededPhone();
    for (let index = 0; index < 200; index += 1) phone.app.addChatMessage({ role: 'user', text: '走'.repeat(2000) });

    await phone.app.syncNow();

    const recordCounts = listSyncRequests(phone).map(({ body }) => body.records.length);
    expect(recordCounts.filter((count) => count > 0)).toEqual([100, 100]);
    expect(getPendingCount(phone)).toBe(0);
  });

  it('sends the other records when the server refuses one', async () => {
    const { phone, email } = await createSeededPhone();
    phone.app.addChatMessage({ role: 'user', text: 'x'.repeat(2001) });
    addPace(phone, 280);

    await phone.app.syncNow();

    expect(getPendingCount(phone)).toBe(1);
    expect(getEntries(await createSignedInPhone(email)).thresholdPace.value).toBe(280);
  });

  it('downloads a history of several pages', async () => {
    const { api, email } = await createSeededPhone({ numbers: [] });
    for (let page = 0; page < 3; page += 1) {
      const { id, updatedAt, ...data } = buildFitnessNumber();
      const records = Array.from({ length: 500 }, () => ({ type: 'fitnessNumber', id: randomUUID(), updatedAt, data }));
      await api.post('/sync', { records });
    }

    const phone = await createSignedInPhone(email);

    expect(phone.app.fitnessNumberCollection.records.getState()).toHaveLength(1500);
  });
});

describe('sync starts', () => {
  const waitForBackup = (phone) => waitForState(phone.app.unsentChangeStore, ({ count }) => count === 0);

  it('once after several edits', async () => {
    const { phone } = await createSeededPhone();
    const requestCount = listSyncRequests(phone).length;

    addPace(phone, 280);
    addPace(phone, 281);
    await waitForBackup(phone);

    const recordCounts = listSyncRequests(phone).map(({ body }) => body.records.length);
    expect(recordCounts.slice(requestCount)).toEqual([2]);
  });

  it.each([
    ['on reconnecting', (phone) => [false, true].forEach(phone.setOnline)],
    ['in the foreground', (phone) => phone.setAppState('active')],
  ])('%s', async (_, triggerSync) => {
    const { phone, api, accountId } = await createSeededPhone();
    const data = { ...phone.app.athleteStore.getState(), massKg: 66 };
    await api.post('/sync', { records: [{ type: 'athlete', id: accountId, updatedAt: new Date(), data }] });

    triggerSync(phone);
    await waitForState(phone.app.athleteStore, ({ massKg }) => massKg !== 75);

    expect(phone.app.athleteStore.getState().massKg).toBe(66);
  });

  it('again with a doubling delay after failures', async () => {
    const { phone } = await createSeededPhone();
    phone.network.setConnected(false);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    const delaysMs = [];
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await phone.app.syncNow();
      delaysMs.push(setTimeoutSpy.mock.lastCall[1]);
    }
    setTimeoutSpy.mockRestore();

    expect(delaysMs).toEqual([5000, 10_000, 20_000]);
  });
});
