import { beforeEach, describe, expect, it, vi } from 'vitest';

import { deliverPushes } from '../../src/alerts/deliverPushes.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createAthleteWithAlert,
  getAlertList,
  importTestRaces,
  listMatchedRaceIds,
  reachMonthlyLimit,
} from './support.js';

const sendPush = vi.fn();
const server = await setUpTestServer({ pushSender: { sendPush } });

const registerToken = ({ request }, pushToken) => request.post('/push/registrations').send({ pushToken }).expect(204);
const listPushedTokens = () => sendPush.mock.calls.map(([message]) => message.pushToken);

async function createAthleteWithPhone() {
  const athlete = await createAthleteWithAlert(server);
  await registerToken(athlete, 'phone');
  return athlete;
}

async function importAndDeliver(races) {
  await importTestRaces(server, races);
  await deliverPushes(server.dependencies);
}

beforeEach(() => {
  sendPush.mockReset().mockResolvedValue('accepted');
});

describe('push delivery', () => {
  it('acceptance check 8: sends no notification for a sixth match and shows it as paused', async () => {
    const athlete = await createAthleteWithPhone();
    await reachMonthlyLimit(server);
    await deliverPushes(server.dependencies);
    sendPush.mockClear();

    await importAndDeliver([{ id: 'sixth' }]);

    expect(sendPush).not.toHaveBeenCalled();
    expect(await listMatchedRaceIds(athlete, 'paused')).toEqual(['sixth']);
  });

  it('names the race and its date', async () => {
    await createAthleteWithPhone();

    await importAndDeliver([{ id: 'half' }]);

    expect(sendPush.mock.calls).toEqual([
      [{ pushToken: 'phone', raceId: 'half', title: 'A new race matches your alert', body: 'Spring Half, 11 April' }],
    ]);
  });

  it('combines the matches of one import', async () => {
    await createAthleteWithPhone();

    await importAndDeliver([{}, {}, {}]);

    expect(sendPush.mock.calls.map(([message]) => message.title)).toEqual(['3 new races match your alerts']);
  });

  it('notifies once when several processes deliver', async () => {
    await createAthleteWithPhone();
    await importTestRaces(server, [{}]);

    await Promise.all([1, 2, 3, 4].map(() => deliverPushes(server.dependencies)));

    expect(listPushedTokens()).toEqual(['phone']);
  });

  it('retries a failed notification without counting the match again', async () => {
    const athlete = await createAthleteWithPhone();
    sendPush.mockRejectedValueOnce(new Error('Vendor unavailable'));
    await importAndDeliver([{}]);

    await deliverPushes(server.dependencies);

    expect(listPushedTokens()).toEqual(['phone', 'phone']);
    expect((await getAlertList(athlete)).usage.sentCount).toBe(1);
  });

  it('removes a token that the vendor reports as unregistered', async () => {
    await createAthleteWithPhone();
    sendPush.mockResolvedValue('unregistered');
    await importAndDeliver([{}]);

    await importAndDeliver([{}]);

    expect(listPushedTokens()).toEqual(['phone']);
  });

  it("replaces a session's previous token", async () => {
    await registerToken(await createAthleteWithPhone(), 'renewed');

    await importAndDeliver([{}]);

    expect(listPushedTokens()).toEqual(['renewed']);
  });

  it('ends with sign-out', async () => {
    const { request } = await createAthleteWithPhone();
    await request.post('/auth/sign-out').expect(204);

    await importAndDeliver([{}]);

    expect(listPushedTokens()).toEqual([]);
  });

  it('ends when another account registers the same phone', async () => {
    await createAthleteWithPhone();
    await registerToken(await server.signIn(), 'phone');

    await importAndDeliver([{}]);

    expect(listPushedTokens()).toEqual([]);
  });
});
