import { describe, expect, it } from 'vitest';

import { importMatchingRaces } from '../../dev/importMatchingRaces.js';
import { runHourlyJob } from '../../src/catalog/createCatalogJobs.js';
import { setUpTestServer } from '../support/testServer.js';
import { MANCHESTER, buildAlert, createAthleteWithAlert, importTestRaces, listMatchedRaceIds } from './support.js';

const server = await setUpTestServer();

// No race of the starter catalog is near it.
const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const REYKJAVIK_HOME = { homeLat: REYKJAVIK.lat, homeLon: REYKJAVIK.lon };

describe('alert matching', () => {
  it.each([
    ['sport', {}, { sport: 'run' }, { sport: 'ride' }],
    ['distance band', { distanceBand: '10k' }, { distanceKm: 15 }, { distanceKm: 7.5 }],
    ['month', { months: [4, 6] }, { date: '2027-04-30' }, { date: '2027-05-01' }],
    ['travel limit', { maxTravelKm: 100 }, { lat: 54.37, lon: -2.24 }, { lat: 53.48, lon: -0.6 }],
    [
      'largest surface fraction',
      { surface: 'trail' },
      { surface: { road: 0.5, gravel: 0, trail: 0.5 } },
      { surface: { road: 0.6, gravel: 0, trail: 0.4 } },
    ],
    ['next 12 months', {}, { date: '2028-01-11' }, { date: '2028-01-12' }],
    ['future', {}, { date: '2027-01-11' }, { date: '2027-01-10' }],
    ['cancellation', {}, { isCancelled: false }, { isCancelled: true }],
  ])('filters by %s', async (_, filter, matchingRace, otherRace) => {
    const athlete = await createAthleteWithAlert(server, filter);

    await importTestRaces(server, [{ ...matchingRace, id: 'matching' }, otherRace]);

    expect(await listMatchedRaceIds(athlete)).toEqual(['matching']);
  });

  it('measures travel across the antimeridian', async () => {
    const athlete = await createAthleteWithAlert(server, { maxTravelKm: 100 }, { homeLat: -16.8, homeLon: 179.9 });

    await importTestRaces(server, [{ id: 'taveuni', lat: -16.8, lon: -179.9 }]);

    expect(await listMatchedRaceIds(athlete)).toEqual(['taveuni']);
  });

  it('matches everywhere without a home point', async () => {
    const athlete = await createAthleteWithAlert(server, {}, { homeLat: undefined, homeLon: undefined });

    await importTestRaces(server, [{ id: 'sydney', lat: -33.9, lon: 151.2 }]);

    expect(await listMatchedRaceIds(athlete)).toEqual(['sydney']);
  });

  it('ignores a race that was available before the alert, also after a correction', async () => {
    await importTestRaces(server, [{ id: 'known' }]);
    const athlete = await createAthleteWithAlert(server);

    await importTestRaces(server, [{ id: 'known', name: 'Renamed Half', date: '2027-05-02' }]);

    expect(await listMatchedRaceIds(athlete)).toEqual([]);
  });

  it('matches a race that a correction brings into the filter', async () => {
    await importTestRaces(server, [{ id: 'moved' }]);
    const athlete = await createAthleteWithAlert(server, { maxTravelKm: 50 });

    await importTestRaces(server, [{ id: 'moved', ...MANCHESTER }]);

    expect(await listMatchedRaceIds(athlete)).toEqual(['moved']);
  });

  it('matches a race that enters the window in the hourly job', async () => {
    await importTestRaces(server, [{ id: 'distant', date: '2028-01-20', ...REYKJAVIK }]);
    const athlete = await createAthleteWithAlert(server, { maxTravelKm: 50 }, REYKJAVIK_HOME);
    server.setNow('2027-01-20T00:30:00Z');

    await runHourlyJob(server.dependencies);

    expect(await listMatchedRaceIds(athlete)).toEqual(['distant']);
  });

  it('sends a race once, however many alerts match', async () => {
    const athlete = await createAthleteWithAlert(server);
    await athlete.request
      .post('/alerts')
      .send(buildAlert({ distanceBand: 'half' }))
      .expect(200);

    await importTestRaces(server, [{ id: 'half' }]);

    expect(await listMatchedRaceIds(athlete)).toEqual(['half']);
  });

  it('does not send a race again after it is cancelled and reinstated', async () => {
    const athlete = await createAthleteWithAlert(server);

    for (const isCancelled of [false, true, false]) await importTestRaces(server, [{ id: 'half', isCancelled }]);

    expect(await listMatchedRaceIds(athlete)).toEqual(['half']);
  });

  it('ignores races added while the alert was switched off', async () => {
    const athlete = await createAthleteWithAlert(server);
    const setActive = (active) => athlete.request.put(`/alerts/${athlete.alert.id}`).send(buildAlert({}, { active }));
    await setActive(false).expect(200);
    await importTestRaces(server, [{}]);

    await setActive(true).expect(200);

    expect(await listMatchedRaceIds(athlete)).toEqual([]);
  });

  it('matches the races that the dev command adds', async () => {
    const filter = { distanceBand: 'epic', surface: 'gravel', months: [1], maxTravelKm: 5 };
    const athlete = await createAthleteWithAlert(server, filter, { sport: 'ride' });

    await importMatchingRaces(server.database, { email: athlete.email, raceCount: 2 }, server.dependencies.getNow());

    expect(await listMatchedRaceIds(athlete)).toHaveLength(2);
  });
});
