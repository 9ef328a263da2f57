import { catalogRaceSchema } from '../../src/catalog/catalogRace.js';
import { importRaces } from '../../src/catalog/importRaces.js';
import { buildRace } from '../support/races.js';

export const MANCHESTER = { lat: 53.48, lon: -2.24 };

export function buildAlert(filter = {}, overrides = {}) {
  return {
    sport: 'run',
    homeLat: MANCHESTER.lat,
    homeLon: MANCHESTER.lon,
    filter: { months: [], ...filter },
    ...overrides,
  };
}

/** Signs in a new athlete and creates their first alert. */
export async function createAthleteWithAlert(server, filter = {}, overrides = {}) {
  const session = await server.signIn();
  const { body: alert } = await session.request.post('/alerts').send(buildAlert(filter, overrides)).expect(200);
  return { ...session, alert };
}

export function importTestRaces(server, overridesList) {
  const races = overridesList.map((overrides) => catalogRaceSchema.parse(buildRace(overrides)));
  return importRaces(server.database, races, server.dependencies.getNow());
}

/** Imports the five races that use up a free athlete's month. */
export function reachMonthlyLimit(server) {
  return importTestRaces(server, [{}, {}, {}, {}, {}]);
}

export async function getAlertList({ request }) {
  return (await request.get('/alerts').expect(200)).body;
}

export async function listMatchedRaceIds(athlete, status = 'sent') {
  const { matches } = await getAlertList(athlete);
  return matches.filter((match) => match.status === status).map((match) => match.race.id);
}
