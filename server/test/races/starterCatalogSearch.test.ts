import { expect, it } from 'vitest';

import { generateEditions } from '../../src/catalog/generateEditions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ keepsRows: true });
await generateEditions(server.database, server.dependencies.getNow());
const { request } = await server.signIn();

async function searchRaces(query) {
  return (await request.get('/races/search').query({ sport: 'run', query }).expect(200)).body.races;
}

const LONDON_HALVES = [
  'Ealing Half Marathon',
  'Hackney Half',
  'London Landmarks Half Marathon',
  'Royal Parks Half Marathon',
  'The Big Half',
];

it.each([
  ['nyc marathon', ['Fred Lebow Half Marathon', 'New York City Marathon']],
  ['new york half', ['Fred Lebow Half Marathon', 'NYC Half']],
  ['half marathon london', LONDON_HALVES],
  ['London half-marathons', LONDON_HALVES],
  ['paris half marathon', ['Semi de Paris']],
  ['berlin half', ['Berliner Halbmarathon']],
  ['valencia marathon', ['Maratón Valencia']],
  ['10k manchester', ['Great Manchester Run 10K']],
  ['manchester 10 km', ['Great Manchester Run 10K']],
  ['10k in leeds', ['Leeds 10K', 'Leeds Abbey Dash']],
  ['new york 5k', ['Dash to the Finish Line 5K']],
  ['bronx 10 miler', ['Bronx 10 Mile']],
  ['london 10,000', ['London 10,000']],
  ['koln', ['Köln Halbmarathon']],
  ['Cologne', ['Köln Halbmarathon']],
  ['colog', ['Köln Halbmarathon']],
  ['Wien', ['Vienna City Marathon']],
  ['the boston marathon', ['Boston Marathon']],
  ['saint albans half', ['St Albans Half Marathon']],
  ['giulietta and romeo', ['Giulietta & Romeo Half Marathon']],
  ['utmb', ['Ultra-Trail du Mont-Blanc']],
  ['manchester marthon', ['Manchester Marathon']],
  ['TOKYO maraton', ['Tokyo Marathon']],
  ['lodnon winter', ['London Winter Run']],
  ['100%', []],
])('answers %j with %j', async (query, expected) => {
  const names = new Set((await searchRaces(query)).map((race) => race.name));

  expect([...names].sort()).toEqual(expected);
});

it('finds the edition of a year in the text', async () => {
  expect((await searchRaces('tokyo marathon 2028')).map((race) => race.id)).toEqual(['tokyo-marathon-2028']);
});
