import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/testServer.js';
import { buildAlert, createAthleteWithAlert, getAlertList } from './support.js';

const server = await setUpTestServer();

describe('alert routes', () => {
  it('lists a created alert', async () => {
    const athlete = await createAthleteWithAlert(server, { distanceBand: 'half', maxTravelKm: 80, months: [5, 4, 5] });

    expect(await getAlertList(athlete)).toEqual({
      alerts: [
        {
          id: athlete.alert.id,
          sport: 'run',
          homeLat: 53.48,
          homeLon: -2.24,
          filter: { distanceBand: 'half', maxTravelKm: 80, months: [4, 5] },
          active: true,
          createdAt: '2027-01-11T12:00:00.000Z',
        },
      ],
      matches: [],
      usage: { sentCount: 0, monthlyLimit: 5 },
    });
  });

  it('creates one alert when a request is repeated', async () => {
    const athlete = await server.signIn();
    const alert = buildAlert({}, { id: randomUUID() });

    await Promise.all([1, 2, 3].map(() => athlete.request.post('/alerts').send(alert).expect(200)));

    expect((await getAlertList(athlete)).alerts).toHaveLength(1);
  });

  it('refuses the 51st alert, also among parallel requests', async () => {
    const { request } = await server.signIn();

    const responses = await Promise.all(Array.from({ length: 51 }, () => request.post('/alerts').send(buildAlert())));

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual(['alert_limit_reached']);
  });

  it('removes the criteria that an update leaves out', async () => {
    const { request, alert } = await createAthleteWithAlert(server, { surface: 'trail', maxTravelKm: 80 });

    const response = await request.put(`/alerts/${alert.id}`).send(buildAlert({ months: [6] }, { active: true }));

    expect(response.body.filter).toEqual({ months: [6] });
  });

  it('deletes an alert, and accepts a repeated deletion', async () => {
    const athlete = await createAthleteWithAlert(server);

    await athlete.request.delete(`/alerts/${athlete.alert.id}`).expect(204);
    await athlete.request.delete(`/alerts/${athlete.alert.id}`).expect(204);

    expect((await getAlertList(athlete)).alerts).toEqual([]);
  });

  it.each([
    ['a travel limit without a home point', { sport: 'run', filter: { months: [], maxTravelKm: 50 } }],
    ['a distance band of the other sport', buildAlert({ distanceBand: 'epic' })],
  ])('refuses %s', async (_, alert) => {
    const { request } = await server.signIn();

    expect((await request.post('/alerts').send(alert)).body.code).toBe('invalid_request');
  });

  it('lets no other athlete read, change or delete an alert', async () => {
    const owner = await createAthleteWithAlert(server);
    const { request } = await server.signIn();

    await request
      .post('/alerts')
      .send(buildAlert({}, { id: owner.alert.id }))
      .expect(400);
    await request
      .put(`/alerts/${owner.alert.id}`)
      .send(buildAlert({}, { active: false }))
      .expect(404);
    await request.delete(`/alerts/${owner.alert.id}`).expect(204);

    expect((await getAlertList(owner)).alerts).toEqual([owner.alert]);
  });
});
