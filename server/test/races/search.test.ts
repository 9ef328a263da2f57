import { beforeEach, describe, expect, it } from 'vitest';

import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

let request;
beforeEach(async () => {
  ({ request } = await server.signIn());
});

async function searchField(field, query) {
  const { body } = await request.get('/races/search').query(query).expect(200);
  return body.races.map((race) => race[field]);
}

describe('search filters', () => {
  it('lists upcoming races soonest first, without cancelled ones', async () => {
    await insertRaces(server.database, [
      { id: 'june', date: '2027-06-06' },
      { id: 'today', date: '2027-01-11' },
      { id: 'past', date: '2027-01-09' },
      { id: 'cancelled', isCancelled: true },
    ]);

    expect(await searchField('id', {})).toEqual(['today', 'june']);
  });

  it('filters by sport', async () => {
    await insertRaces(server.database, [{ sport: 'run' }, { sport: 'ride' }]);

    expect(await searchField('sport', { sport: 'ride' })).toEqual(['ride']);
  });

  it('includes both ends of the date window', async () => {
    await insertRaces(
      server.database,
      ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((date) => ({ date })),
    );

    expect(await searchField('date', { dateFrom: '2027-03-01', dateTo: '2027-03-31' })).toEqual([
      '2027-03-01',
      '2027-03-31',
    ]);
  });

  it.each([
    ['5k', [7.5]],
    ['10k', [7.6, 15]],
    ['half', [30]],
    ['marathon', [43]],
    ['ultra', [43.1]],
    ['short', [60]],
    ['medium', [110]],
    ['long', [170]],
    ['epic', [171]],
  ])('gives the band %s the distances %j', async (band, expected) => {
    await insertRaces(server.database, [
      ...[7.5, 7.6, 15, 30, 43, 43.1].map((distanceKm, index) => ({ id: `run-${index}`, distanceKm })),
      ...[60, 110, 170, 171].map((distanceKm) => ({ sport: 'ride', distanceKm })),
    ]);

    expect(await searchField('distanceKm', { band })).toEqual(expected);
  });

  it.each([
    ['road', ['mostly-road']],
    ['gravel', ['road-gravel-tie']],
    ['trail', ['gravel-trail-tie']],
  ])('matches the surface %s to the largest fraction', async (surface, expected) => {
    await insertRaces(server.database, [
      { id: 'mostly-road', surface: { road: 0.7, gravel: 0.2, trail: 0.1 } },
      { id: 'road-gravel-tie', surface: { road: 0.5, gravel: 0.5, trail: 0 } },
      { id: 'gravel-trail-tie', surface: { road: 0.2, gravel: 0.4, trail: 0.4 } },
    ]);

    expect(await searchField('id', { surface })).toEqual(expected);
  });

  it.each([
    ['a circle, not its bounding box', { lat: 53.48, lon: -2.24, maxKm: 100 }, [54.3, -2.24], [54.3, -0.9]],
    ['the antimeridian from the west', { lat: -17, lon: 179.9, maxKm: 100 }, [-17, -179.6], [-17, -178]],
    ['the antimeridian from the east', { lat: -17, lon: -179.9, maxKm: 100 }, [-17, 179.6], [-17, 178]],
    ['the far side of the pole', { lat: 89.5, lon: 0, maxKm: 150 }, [89.5, 180], [88, 180]],
    ['the widest point of a high-latitude circle', { lat: 80, lon: 0, maxKm: 1000 }, [85.5, 63], [80, 63]],
    ['more than half of the globe', { lat: 0, lon: 0, maxKm: 19_000 }, [0, 160], [0, 180]],
  ])('measures the travel limit as %s', async (_description, query, inside, outside) => {
    await insertRaces(server.database, [
      { id: 'inside', lat: inside[0], lon: inside[1] },
      { id: 'outside', lat: outside[0], lon: outside[1] },
    ]);

    expect(await searchField('id', query)).toEqual(['inside']);
  });

  it.each([
    'lat=&lon=&maxKm=50',
    'maxKm=50',
    'lat=91&lon=0',
    'dateFrom=0000-01-01',
    'dateTo=2027-02-30',
    'sport=run&sport=ride',
  ])('rejects %s', async (queryString) => {
    expect((await request.get(`/races/search?${queryString}`)).body.code).toBe('invalid_request');
  });

  it.each([
    [5000, false],
    [5001, true],
  ])('returns 5,000 of %i matches with isTruncated %s', async (raceCount, isTruncated) => {
    await insertRaces(server.database, Array(2500).fill({}));
    await insertRaces(server.database, Array(raceCount - 2500).fill({}));

    const { body } = await request.get('/races/search');

    expect([body.races.length, body.isTruncated]).toEqual([5000, isTruncated]);
  });
});

describe('text search', () => {
  beforeEach(() =>
    insertRaces(server.database, [
      { name: '100% Gravel' },
      { name: 'Manchester 100' },
      { name: 'Manchester Marathon' },
      { name: 'Berlin Marathon' },
      { name: 'Merlin Trail' },
      { name: 'Amy’s Gran Fondo' },
      { name: "L'Étape du Tour" },
      { name: 'Trafford 10K', city: 'Partington' },
      { name: 'Paris-Roubaix Challenge' },
      { name: 'Tromsø Midnight Sun' },
      { name: 'Run_Club Relay' },
      { name: '東京マラソン' },
      { name: 'İstanbul Yarı Maratonu' },
    ]),
  );

  it.each([
    ['MARATHON manchester', ['Manchester Marathon']],
    ['  manch mara ', ['Manchester Marathon']],
    ['partington', ['Trafford 10K']],
    ['100%', ['100% Gravel']],
    ['_', ['Run_Club Relay']],
    ["Amy's", ['Amy’s Gran Fondo']],
    ['amys', ['Amy’s Gran Fondo']],
    ['l’etape', ["L'Étape du Tour"]],
    ['E\u0301TAPE', ["L'Étape du Tour"]],
    ['tromso', ['Tromsø Midnight Sun']],
    ['paris roubaix', ['Paris-Roubaix Challenge']],
    ['東京', ['東京マラソン']],
    ['İSTANBUL yari', ['İstanbul Yarı Maratonu']],
    ['berlin', ['Berlin Marathon']],
    ['manchster marathn', ['Manchester Marathon']],
    ['traford 10k', ['Trafford 10K']],
    ['trafford 15k', []],
    ['tokyo marathon', []],
    ['\\', []],
  ])('answers %j with %j', async (query, expected) => {
    expect(await searchField('name', { query })).toEqual(expected);
  });

  it('treats a blank query as no query', async () => {
    expect(await searchField('name', { query: ' ' })).toHaveLength(13);
  });

  it('applies the filters to matches with typos', async () => {
    expect(await searchField('name', { query: 'manchster', sport: 'ride' })).toEqual([]);
  });

  it('offers no similar name when a filter excludes the race that the text names', async () => {
    await insertRaces(server.database, [{ name: 'Chester Sportive', sport: 'ride' }]);

    expect(await searchField('name', { query: 'manchester', sport: 'ride' })).toEqual([]);
  });

  it('rejects a query above 100 characters', async () => {
    expect((await request.get('/races/search').query({ query: 'a'.repeat(101) })).status).toBe(400);
  });
});
