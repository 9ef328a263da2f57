import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { answerMessage } from '../../src/chat/answerMessage.js';
import { chatEndpoints } from '../../src/chat/contract.js';
import { parseMessage } from '../../src/chat/parseMessage.js';
import { buildRace } from '../support/races.js';

const OPTIONS = { seed: 1, numRuns: 500 };
const WORDS = 'add drop signed up for the half spring ftp pace 4:50 260 miles longest and not , 2027 constructor'.split(
  ' ',
);
const races = [buildRace({ id: 'spring-half' })];
const raceFinder = { findRacesByIds: async () => races, findSimilarRaces: () => [races] };

describe('chat parser', () => {
  it('gives a valid response to any text', async () => {
    const words = fc.array(fc.oneof(fc.constantFrom(...WORDS), fc.string({ unit: 'grapheme', maxLength: 3 })));
    const context = { trackedRaceIds: ['spring-half'], sport: 'run', unitSystem: 'metric', today: '2027-01-11' };

    await fc.assert(
      fc.asyncProperty(words, async (messageWords) => {
        const response = await answerMessage({ ...context, text: messageWords.join(' ') }, raceFinder);

        expect(chatEndpoints.sendChatMessage.response.safeParse(response).error).toBeUndefined();
      }),
      OPTIONS,
    );
  });

  it('refuses an action after a negation or a question opening, whatever follows', () => {
    const openings = fc.constantFrom("don't", 'do not', 'never', 'should I', 'why');
    const verbs = fc.constantFrom('add', 'drop', 'register', 'remove');

    fc.assert(
      fc.property(openings, verbs, fc.array(fc.constantFrom(...WORDS)), (opening, verb, words) => {
        expect(parseMessage([opening, verb, ...words].join(' ')).type).toBe('refusal');
      }),
      OPTIONS,
    );
  });
});
