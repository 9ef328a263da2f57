import { countDistinct, eq, max } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { loadFixtureRaces } from '../../dev/fixtureRaces.js';
import { generateEditions } from '../../src/catalog/generateEditions.js';
import { races } from '../../src/races/tables.js';
import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';

const { database } = await setUpTestServer();

const NOW = new Date('2027-01-11T12:00:00Z');

const getRace = async (id) => (await database.select().from(races).where(eq(races.id, id)))[0];

describe('generateEditions', () => {
  it('gives each of the 322 series an edition', async () => {
    await generateEditions(database, NOW);

    expect(await database.select({ seriesCount: countDistinct(races.seriesId) }).from(races)).toEqual([
      { seriesCount: 322 },
    ]);
  });

  it('copies the course of the series into an estimated edition', async () => {
    await generateEditions(database, NOW);

    expect(await getRace('marathon-du-medoc-2027')).toMatchObject({
      seriesId: 'marathon-du-medoc',
      name: 'Marathon du Médoc',
      date: '2027-09-04',
      lon: -0.745,
      gravel: 0.25,
      cutoffMin: 390,
      websiteUrl: 'https://www.marathondumedoc.com',
      registrationUrlOpen: false,
      isEstimated: true,
    });
  });

  it('dates a last-week series on the last such weekday of its month', async () => {
    await generateEditions(database, NOW);

    expect((await getRace('berlin-marathon-2027')).date).toBe('2027-09-26');
  });

  it('ends 18 months ahead', async () => {
    await generateEditions(database, NOW);

    expect(await database.select({ date: max(races.date) }).from(races)).toEqual([{ date: '2028-07-09' }]);
  });

  it('reaches into the year after next from the autumn on', async () => {
    await generateEditions(database, new Date('2027-11-15T12:00:00Z'));

    expect(await getRace('london-marathon-2029')).toBeDefined();
  });

  it('keeps an edition after its date', async () => {
    await generateEditions(database, NOW);

    await generateEditions(database, new Date('2027-11-15T12:00:00Z'));

    expect(await getRace('london-marathon-2027')).toBeDefined();
  });

  it('never overwrites an imported race', async () => {
    await insertRaces(database, [{ id: 'london-marathon-2027', date: '2027-04-24', isCancelled: true }]);

    await generateEditions(database, NOW);

    expect(await getRace('london-marathon-2027')).toMatchObject({ date: '2027-04-24', isCancelled: true });
  });

  it('corrects an estimate that differs from its series', async () => {
    await insertRaces(database, [{ id: 'london-marathon-2027', isEstimated: true }]);

    await generateEditions(database, NOW);

    expect((await getRace('london-marathon-2027')).name).toBe('London Marathon');
  });

  it('saves each edition once when several processes start together', async () => {
    await Promise.all([1, 2, 3].map(() => generateEditions(database, NOW)));

    expect(await database.$count(races, eq(races.seriesId, 'london-marathon'))).toBe(2);
  });
});

describe('loadFixtureRaces', () => {
  it('dates the peak marathon on the next 1 October', async () => {
    await loadFixtureRaces(database, new Date('2027-10-02T12:00:00Z'));

    expect((await getRace('dev-peak-marathon')).date).toBe('2028-10-01');
  });
});
