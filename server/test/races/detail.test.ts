import { describe, expect, it } from 'vitest';

import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('race detail', () => {
  it('returns the race with its course path, and omits absent values', async () => {
    await insertRaces(server.database, [{ id: 'r_102', date: '2027-10-01', coursePath: [{ lat: 51.5, lon: -0.12 }] }]);
    const { request } = await server.signIn();

    expect((await request.get('/races/r_102')).body).toEqual({
      id: 'r_102',
      name: 'Spring Half',
      date: '2027-10-01',
      lat: 51.5,
      lon: -0.12,
      distanceKm: 21.1,
      gainM: 120,
      surface: { road: 1, gravel: 0, trail: 0 },
      sport: 'run',
      registrationUrlOpen: true,
      isEstimated: false,
      isCancelled: false,
      coursePath: [{ lat: 51.5, lon: -0.12 }],
    });
  });

  it('answers not_found for an unknown id', async () => {
    const { request } = await server.signIn();

    expect((await request.get('/races/r_999')).body.code).toBe('not_found');
  });

  it('returns past and cancelled races in a batch, and omits unknown ids', async () => {
    await insertRaces(server.database, [
      { id: 'past', date: '2026-04-12' },
      { id: 'cancelled', isCancelled: true },
      {},
    ]);
    const { request } = await server.signIn();

    const { body } = await request.post('/races/batch').send({ ids: ['cancelled', 'unknown', 'past'] });

    expect(body.races.map((race) => race.id)).toEqual(['past', 'cancelled']);
  });

  it('answers an empty batch with no races', async () => {
    const { request } = await server.signIn();

    expect((await request.post('/races/batch').send({ ids: [] })).body).toEqual({ races: [] });
  });
});
