import { beforeAll, describe, expect, it } from 'vitest';

import { generateEditions } from '../../src/catalog/generateEditions.js';
import { readRaceSeries } from '../../src/catalog/raceSeries.js';
import { insertRaces } from '../support/races.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ keepsRows: true });
const { request } = await server.signIn();

beforeAll(async () => {
  await insertRaces(server.database, [
    { id: 'spring-half', name: 'Spring Half' },
    { id: 'drop-zone', name: 'Drop Zone 10K' },
    { id: 'dawn', name: 'Run Before Dawn' },
    { id: 'threshold', name: 'Threshold 10K' },
    { id: 'frost', name: 'Frostbite Five', date: '2027-01-10' },
    { id: 'harbour', name: 'Harbour Night 10K', isCancelled: true },
  ]);
  await generateEditions(server.database, server.dependencies.getNow());
});

async function sendMessage(text, fields = {}) {
  const response = await request
    .post('/chat')
    .send({ text, trackedRaceIds: [], ...fields })
    .expect(200);
  return response.body;
}

describe('chat replies', () => {
  it('acceptance check 7: proposes to drop the tracked race, with the race for the card', async () => {
    expect(await sendMessage('drop the spring half', { trackedRaceIds: ['spring-half'] })).toMatchObject({
      text: 'Drop Spring Half from your races?',
      proposedAction: { type: 'drop', raceId: 'spring-half' },
      race: { id: 'spring-half', date: '2027-04-11' },
    });
  });

  it('finds every series of the starter catalog by its name', async () => {
    const missedNames = [];
    for (const { name, seriesId } of await readRaceSeries()) {
      if ((await sendMessage(`add ${name}`)).race?.seriesId !== seriesId) missedNames.push(name);
    }

    expect(missedNames).toEqual([]);
  });

  it('accepts an action word inside a race name', async () => {
    expect((await sendMessage('add the drop zone 10k')).proposedAction).toEqual({ type: 'add', raceId: 'drop-zone' });
  });

  it('accepts a preposition inside a race name', async () => {
    expect((await sendMessage('add run before dawn')).proposedAction).toEqual({ type: 'add', raceId: 'dawn' });
  });

  it('prefers a tracked race with the town in its name to one that is only held there', async () => {
    const trackedRaceIds = ['hackney-half-2027', 'london-marathon-2027'];

    expect((await sendMessage('drop london', { trackedRaceIds })).race.id).toBe('london-marathon-2027');
  });

  it('does not take a town for the tracked race held there when other races have its name', async () => {
    const { candidates } = await sendMessage('I got into London', { trackedRaceIds: ['hackney-half-2027'] });

    expect(candidates).toHaveLength(3);
  });

  it('does not take a common word for a tracked race', async () => {
    const response = await sendMessage("I'm not doing great", { trackedRaceIds: ['great-north-run-2027'] });

    expect(response.proposedAction).toBeUndefined();
  });

  it('accepts the name of a number inside a race name', async () => {
    expect((await sendMessage('add the threshold 10k')).proposedAction).toEqual({ type: 'add', raceId: 'threshold' });
  });

  it("lists the athlete's own sport first", async () => {
    const { candidates } = await sendMessage('add leadville', { sport: 'ride' });

    expect(candidates.map((race) => race.sport)).toEqual(['ride', 'run']);
  });

  it("takes the next edition from the phone's date", async () => {
    expect((await sendMessage('add london marathon', { today: '2027-05-01' })).race.id).toBe('london-marathon-2028');
  });

  it("reads a pace without a unit in the athlete's units", async () => {
    const { text, proposedAction } = await sendMessage('threshold pace 8:00', { unitSystem: 'imperial' });

    expect(text).toBe('Set your threshold pace to 8:00 /mi?');
    expect(proposedAction.number.value).toBeCloseTo(298.258);
  });

  it.each([
    ['pace 1:10', 'Pace must be between 2:30 and 15:00 per km.'],
    ['pace 3:00 per mile', 'Pace must be between 4:02 and 24:08 per mile.'],
    ['ftp 2600', 'Power must be between 30 and 2,000 W.'],
    ['longest run 700 miles', 'Your longest session must be between 0 and 621 miles.'],
    ['weekly distance 2500', 'Weekly distance must be between 0 and 2,000 km.'],
    ['add harbour night', 'Harbour Night 10K has been cancelled.'],
    ['add frostbite five', 'Frostbite Five has already taken place.'],
    ['add berlin marathon 2035', 'I don’t have that date. The next Berlin-Marathon is on 26 September 2027.'],
    ['add spring half', 'Spring Half is already on your list.'],
    ['drop berlin', 'I can’t see that one on your list, so there’s nothing to drop.'],
    ["don't drop the spring half", 'OK, I’ll leave things as they are.'],
  ])('explains why "%s" gets no card', async (text, expectedText) => {
    expect(await sendMessage(text, { trackedRaceIds: ['spring-half'] })).toEqual({
      text: expect.stringContaining(expectedText),
    });
  });

  it.each([
    ['ftp 2600', 'Check it and send it again.'],
    ['add harbour night', 'Search has others like it.'],
    ['add berlin marathon 2035', 'For that one, leave the date out.'],
    ['add spring half', 'You’ll find it in Races.'],
    ['drop berlin', 'If it’s in Races, send “drop” and just its name.'],
    ["don't drop the spring half", 'Tell me when you want a change.'],
    ['my sister entered the bath half', 'If it’s yours, start with “I”, like “I signed up for Berlin”.'],
    ['add bath half, cardiff half', 'Send the first and we’ll take it from there.'],
  ])('says what to do after "%s"', async (text, expectedText) => {
    expect((await sendMessage(text, { trackedRaceIds: ['spring-half'] })).text).toContain(expectedText);
  });

  it('says when the race matched only as a misspelling', async () => {
    expect((await sendMessage('add bolton marathon')).text).toBe(
      'This is the closest name I have. Add Boston Marathon to your races?',
    );
  });

  it('gives examples for text that it does not understand', async () => {
    expect((await sendMessage('good evening')).text).toContain('Try “add Manchester Marathon”');
  });
});
