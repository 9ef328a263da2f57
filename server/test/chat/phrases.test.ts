import { beforeAll, describe, expect, it } from 'vitest';

import { generateEditions } from '../../src/catalog/generateEditions.js';
import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';
import { CONTEXT_PHRASES, CONTEXT_PHRASES_WITHOUT_ACTION } from './contextPhrases.js';
import { CONVERSATIONAL_PHRASES } from './conversationalPhrases.js';
import { NUMBER_PHRASES, NUMBER_PHRASES_WITHOUT_ACTION } from './numberPhrases.js';
import {
  ADD_PHRASES,
  DROP_PHRASES,
  PHRASES_WITHOUT_ACTION,
  REGISTER_PHRASES,
  TRACKED_RACE_IDS,
} from './racePhrases.js';

const server = await setUpTestServer({ keepsRows: true });
const { request } = await server.signIn();

beforeAll(async () => {
  await insertRaces(server.database, [{ id: 'spring-half', name: 'Spring Half' }]);
  await generateEditions(server.database, server.dependencies.getNow());
});

async function getOutcome(text) {
  const message = { text, trackedRaceIds: TRACKED_RACE_IDS, sport: 'run', lat: 53.48, lon: -2.24 };
  const { proposedAction, candidates } = (await request.post('/chat').send(message).expect(200)).body;
  if (!proposedAction) return 'nothing';

  const { type, raceId, number } = proposedAction;
  if (number) return `${number.kind} ${Number(number.value.toFixed(2))} ${number.sport}`;
  if (raceId) return `${type} ${raceId}`;
  const candidateIds = candidates.map((race) => race.id).sort();
  return `${type}? ${candidateIds.join(' ')}`;
}

describe('chat phrases', () => {
  it.each([
    ...ADD_PHRASES,
    ...DROP_PHRASES,
    ...REGISTER_PHRASES,
    ...NUMBER_PHRASES,
    ...CONVERSATIONAL_PHRASES,
    ...CONTEXT_PHRASES,
  ])('%s: %s', async (text, expected) => {
    expect(await getOutcome(text)).toBe(expected);
  });

  it.each([...PHRASES_WITHOUT_ACTION, ...NUMBER_PHRASES_WITHOUT_ACTION, ...CONTEXT_PHRASES_WITHOUT_ACTION])(
    '%s: nothing',
    async (text) => {
      expect(await getOutcome(text)).toBe('nothing');
    },
  );
});
