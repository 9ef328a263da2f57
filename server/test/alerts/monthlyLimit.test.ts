import { isNotNull } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { releaseAllHeldMatches } from '../../src/alerts/releaseHeldMatches.js';
import { alertMatches } from '../../src/alerts/tables.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildAlert,
  createAthleteWithAlert,
  getAlertList,
  importTestRaces,
  listMatchedRaceIds,
  reachMonthlyLimit,
} from './support.js';

const server = await setUpTestServer();

const FEBRUARY = '2027-02-01T00:00:00Z';

const buildRacesOn = (dates) => dates.map((date) => ({ id: date, date }));
const countStoredSends = () => server.database.$count(alertMatches, isNotNull(alertMatches.sentAt));
const buySeason = ({ request }) =>
  request.post('/entitlement/receipts').send({ receipt: 'dev-season:2028-01-11T00:00:00.000Z' }).expect(200);

async function createAthleteWithHeldMatches(races) {
  const athlete = await createAthleteWithAlert(server);
  await reachMonthlyLimit(server);
  await importTestRaces(server, races);
  return athlete;
}

describe('monthly alert limit', () => {
  it('sends the five soonest races and pauses the rest', async () => {
    const athlete = await createAthleteWithAlert(server);

    await importTestRaces(server, [{ id: 'latest', date: '2027-12-01' }, {}, {}, {}, {}, {}]);

    expect(await listMatchedRaceIds(athlete, 'paused')).toEqual(['latest']);
  });

  it('does not apply to Season', async () => {
    const athlete = await createAthleteWithAlert(server);
    await buySeason(athlete);

    await importTestRaces(server, [{}, {}, {}, {}, {}, {}, {}]);

    expect((await getAlertList(athlete)).usage).toEqual({ sentCount: 7 });
  });

  it('releases held matches in the next month, soonest race first', async () => {
    const dates = ['2027-09-01', '2027-03-01', '2027-08-01', '2027-04-01', '2027-05-01', '2027-06-01', '2027-07-01'];
    const athlete = await createAthleteWithHeldMatches(buildRacesOn(dates));

    server.setNow(FEBRUARY);

    expect(await listMatchedRaceIds(athlete, 'paused')).toEqual(['2027-08-01', '2027-09-01']);
  });

  it('counts a released match against the month of its release', async () => {
    const athlete = await createAthleteWithHeldMatches([{}]);

    server.setNow(FEBRUARY);

    expect((await getAlertList(athlete)).usage.sentCount).toBe(1);
  });

  it('releases held matches when a receipt is accepted', async () => {
    const athlete = await createAthleteWithHeldMatches([{}, {}]);

    await buySeason(athlete);

    expect(await countStoredSends()).toBe(7);
  });

  it('skips a held match whose race is past', async () => {
    await createAthleteWithHeldMatches([{ date: '2027-01-31' }]);

    await releaseAllHeldMatches(server.database, new Date(FEBRUARY));

    expect(await countStoredSends()).toBe(5);
  });

  it('skips a held match whose race was cancelled', async () => {
    const athlete = await createAthleteWithHeldMatches([{ id: 'held' }]);
    await importTestRaces(server, [{ id: 'held', isCancelled: true }]);

    await buySeason(athlete);

    expect(await countStoredSends()).toBe(5);
  });

  it('skips the held matches of a deleted alert', async () => {
    const athlete = await createAthleteWithHeldMatches([{}]);
    await athlete.request.delete(`/alerts/${athlete.alert.id}`).expect(204);

    await buySeason(athlete);

    expect(await countStoredSends()).toBe(5);
  });

  it('keeps a held match that another alert covers when its own is deleted', async () => {
    const athlete = await createAthleteWithHeldMatches([{ id: 'held' }]);
    await athlete.request
      .post('/alerts')
      .send(buildAlert({ distanceBand: 'half' }))
      .expect(200);

    await athlete.request.delete(`/alerts/${athlete.alert.id}`).expect(204);

    expect(await listMatchedRaceIds(athlete, 'paused')).toEqual(['held']);
  });

  it('keeps the count when an alert is deleted', async () => {
    const athlete = await createAthleteWithHeldMatches([{}]);

    await athlete.request.delete(`/alerts/${athlete.alert.id}`).expect(204);

    expect((await getAlertList(athlete)).usage.sentCount).toBe(5);
  });

  it('counts a send at 1 January 00:00 in Paris against January', async () => {
    server.setNow('2026-12-31T23:00:00Z');
    const athlete = await createAthleteWithAlert(server, {}, { timeZone: 'Europe/Paris' });
    await importTestRaces(server, [{}]);

    server.setNow('2027-01-15T12:00:00Z');

    expect((await getAlertList(athlete)).usage.sentCount).toBe(1);
  });

  it('holds a match until the month ends in New York', async () => {
    await createAthleteWithAlert(server, {}, { timeZone: 'America/New_York' });
    await importTestRaces(server, [{}, {}, {}, {}, {}, {}]);

    await releaseAllHeldMatches(server.database, new Date('2027-02-01T04:59:00Z'));

    expect(await countStoredSends()).toBe(5);
  });

  it('applies under concurrent imports', async () => {
    const athlete = await createAthleteWithAlert(server);

    await Promise.all([1, 2, 3, 4].map(() => importTestRaces(server, [{}, {}, {}])));

    const { usage, matches } = await getAlertList(athlete);
    expect({ sentCount: usage.sentCount, matchCount: matches.length }).toEqual({ sentCount: 5, matchCount: 12 });
  });

  it('applies when several processes release at once', async () => {
    await createAthleteWithHeldMatches(Array.from({ length: 20 }, () => ({})));

    await Promise.all([1, 2, 3, 4].map(() => releaseAllHeldMatches(server.database, new Date(FEBRUARY))));

    expect(await countStoredSends()).toBe(10);
  });
});
