import { buildRace } from '../support/builders';
import { buildSeasonReceipt } from '../support/createFakeServices';
import { createSeededPhone, setNow, waitForState } from '../support/simulatedPhone';

const DISPUTE = { targetType: 'race', targetId: 'r_102', targetLabel: 'Spring Half', note: 'Wrong gain', values: [] };
const ALERT = { sport: 'run', filter: { months: [] } };

describe('receipts', () => {
  it('grant Season once the server accepts one', async () => {
    const { phone } = await createSeededPhone();

    expect(await phone.app.submitReceipt(buildSeasonReceipt())).toBe('accepted');
    expect(phone.app.tierStore.getState()).toBe('season');
  });

  it('leave the tier unchanged and are not resent when rejected', async () => {
    const { phone } = await createSeededPhone();

    expect(await phone.app.submitReceipt('forged')).toBe('rejected');
    expect(phone.app.tierStore.getState()).toBe('free');
    expect(phone.app.unsentReceiptStore.getState()).toEqual([]);
  });

  it('survive a restart offline and are resent', async () => {
    const { phone } = await createSeededPhone();
    phone.setOnline(false);
    expect(await phone.app.submitReceipt(buildSeasonReceipt())).toBe('queued');
    await phone.restart();
    expect(phone.app.tierStore.getState()).toBe('free');

    phone.setOnline(true);
    await phone.app.syncNow();

    expect(phone.app.tierStore.getState()).toBe('season');
  });

  it('are taken from the store in the foreground', async () => {
    const { phone } = await createSeededPhone();
    phone.services.billing.entitlement.mockResolvedValue({ status: 'found', receipt: buildSeasonReceipt() });

    phone.setAppState('active');
    await waitForState(phone.app.tierStore, (tier) => tier !== 'free');

    expect(phone.app.tierStore.getState()).toBe('season');
  });

  it('are not undone by an older entitlement response', async () => {
    const { phone } = await createSeededPhone();
    phone.network.interceptNext('/entitlement', async (forward) => {
      const response = await forward();
      await phone.app.submitReceipt(buildSeasonReceipt());
      return response;
    });

    await phone.app.syncNow();

    expect(phone.app.tierStore.getState()).toBe('season');
  });

  it('do not hold up sync when the store never answers', async () => {
    const { phone } = await createSeededPhone();
    phone.services.billing.entitlement.mockReturnValue(new Promise(jest.fn()));

    expect(await phone.app.syncNow()).toBe(true);
  });
});

it('ends Season at its expiry without a network', async () => {
  const { phone } = await createSeededPhone({ tier: 'season' });
  phone.setOnline(false);

  setNow(phone.app.entitlementStore.getState().expiresAt);
  phone.setAppState('active');

  expect(phone.app.tierStore.getState()).toBe('free');
});

describe('disputes', () => {
  const listStatuses = (phone) => phone.app.disputeListStore.getState().map(({ status }) => status);

  it('are queued offline, and reach the server once', async () => {
    const { phone, api } = await createSeededPhone();
    phone.setOnline(false);
    phone.app.queueDispute(DISPUTE);
    await phone.restart();
    expect(listStatuses(phone)).toEqual(['queued']);

    phone.network.interceptNext('/disputes', (forward) => forward().then(() => undefined));
    phone.setOnline(true);
    await phone.app.syncNow();
    await phone.app.syncNow();

    expect(listStatuses(phone)).toEqual(['open']);
    expect((await api.get('/disputes')).data.disputes).toHaveLength(1);
  });

  it('are queued once on a double tap', async () => {
    const { phone } = await createSeededPhone();

    phone.app.queueDispute(DISPUTE);
    phone.app.queueDispute(DISPUTE);

    expect(listStatuses(phone)).toEqual(['queued']);
  });
});

describe('alerts', () => {
  it('are available offline after a restart', async () => {
    const { phone } = await createSeededPhone();
    await phone.app.createAlert(ALERT);
    phone.setOnline(false);

    await phone.restart();

    expect(phone.app.alertListStore.getState()).toMatchObject([ALERT]);
    expect(phone.app.alertUsageStore.getState()).toEqual({ sentCount: 0, monthlyLimit: 5 });
  });

  it('disappear when another phone has deleted them', async () => {
    const { phone, api } = await createSeededPhone();
    const { id } = await phone.app.createAlert(ALERT);
    await api.delete(`/alerts/${id}`);

    await phone.app.syncNow();

    expect(phone.app.alertListStore.getState()).toEqual([]);
  });

  it('are not removed by a list response that predates them', async () => {
    const { phone } = await createSeededPhone();
    phone.network.interceptNext('/alerts', async (forward) => {
      const response = await forward();
      await phone.app.createAlert(ALERT);
      return response;
    });

    await phone.app.refreshAlerts();

    expect(phone.app.alertListStore.getState()).toHaveLength(1);
  });
});

describe('tracked races', () => {
  async function refreshWithChanges(phone, changes) {
    phone.network.interceptNext('/races/batch', async (forward) => {
      const { data } = await forward();
      return { status: 200, data: { races: data.races.map((race) => ({ ...race, ...changes })) } };
    });
    await phone.app.syncNow();
    return phone.app.getTrackedRaceView('r_102');
  }

  it('get their course path after being tracked from a search row', async () => {
    const { phone } = await createSeededPhone();
    phone.app.trackRace((await phone.app.searchRaces({ query: 'Valley Skyline Trail Half' })).races[0]);

    await phone.app.syncNow('changes');

    expect(phone.app.getTrackedRaceView('dev-skyline').race.coursePath).toHaveLength(22);
  });

  it('show a changed catalog date until it is acknowledged', async () => {
    const { phone, races } = await createSeededPhone({ trackedRaces: [{ name: 'Spring Half' }] });

    const view = await refreshWithChanges(phone, { date: '2099-05-01' });
    expect(view).toMatchObject({ race: { date: '2099-05-01' }, previousCatalogDate: races[0].date });

    phone.app.acknowledgeDateChange('r_102');
    expect(phone.app.getTrackedRaceView('r_102').previousCatalogDate).toBeUndefined();
  });

  it('show a cancellation without a change to the synced record', async () => {
    const { phone } = await createSeededPhone({ trackedRaces: [{ name: 'Spring Half' }] });

    const view = await refreshWithChanges(phone, { isCancelled: true });

    expect(view.race.isCancelled).toBe(true);
    expect(phone.app.pendingRecordStore.getState()).toEqual([]);
  });
});

it('keeps the first 100 search rows and their filters across a restart', async () => {
  const { phone } = await createSeededPhone();
  const races = Array.from({ length: 5000 }, (_, index) => buildRace({ id: `r_${index}` }));
  phone.app.saveSearchResults({ sport: 'run', query: '10k' }, races);

  await phone.restart();

  const cache = phone.app.searchCacheStore.getState();
  expect(cache.parameters).toEqual({ sport: 'run', query: '10k' });
  expect(cache.races).toEqual(races.slice(0, 100));
});

describe('a failed request', () => {
  it('has the code of the API error', async () => {
    const { phone } = await createSeededPhone();

    await expect(phone.app.fetchRace('unknown')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('keeps the session when a proxy answers with its own 401 page', async () => {
    const { phone } = await createSeededPhone();
    phone.network.interceptNext('/races/r_102', async () => ({ status: 401, data: '<html>Sign in to Wi-Fi</html>' }));

    await expect(phone.app.fetchRace('r_102')).rejects.toMatchObject({ code: 'service_unavailable' });
    expect(phone.getStatus()).toBe('ready');
  });

  it('times out after 10 seconds without an answer', async () => {
    const { phone } = await createSeededPhone();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    phone.network.interceptNext('/races/r_102', () => new Promise(() => jest.advanceTimersByTime(10_000)));

    await expect(phone.app.fetchRace('r_102')).rejects.toMatchObject({ code: 'timeout' });
  });
});
