import { buildTrackedRace } from '../../../test/support/builders';
import { canTrackRace, getRaceAllowance } from './trackingLimit';

describe('canTrackRace', () => {
  const twoActiveRaces = [buildTrackedRace({ raceId: 'a' }), buildTrackedRace({ raceId: 'b', status: 'registered' })];

  it('refuses a third race on the free tier', () => {
    expect(canTrackRace('c', 'free', twoActiveRaces)).toBe(false);
  });

  it('allows a third race on Season', () => {
    expect(canTrackRace('c', 'season', twoActiveRaces)).toBe(true);
  });

  it('allows a race that is already active', () => {
    expect(canTrackRace('a', 'free', twoActiveRaces)).toBe(true);
  });

  it.each(['dropped', 'completed'])('leaves a %s race out of the count', (status) => {
    expect(canTrackRace('c', 'free', [twoActiveRaces[0], buildTrackedRace({ raceId: 'b', status })])).toBe(true);
  });
});

describe('getRaceAllowance', () => {
  const activeRaces = [
    { raceId: 'past', date: '2027-01-03', isGoal: false },
    { raceId: 'march', date: '2027-03-07', isGoal: false },
    { raceId: 'april', date: '2027-04-04', isGoal: false },
  ];
  const inputs = { tier: 'free', activeRaces, keptRaceIds: [], today: '2027-01-11' };

  it('keeps upcoming races editable before one that only awaits a result', () => {
    expect(getRaceAllowance(inputs).readOnlyRaceIds).toEqual(['past']);
  });

  it('asks again once a kept race is no longer active', () => {
    expect(getRaceAllowance({ ...inputs, keptRaceIds: ['april', 'dropped'] }).needsChoice).toBe(true);
  });

  it('makes no race read-only on Season', () => {
    expect(getRaceAllowance({ ...inputs, tier: 'season' })).toEqual({ readOnlyRaceIds: [], needsChoice: false });
  });
});
