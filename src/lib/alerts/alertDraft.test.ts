import { buildRace } from '../../../test/support/builders';
import { buildAlertCriteria, buildRaceAlertDraft, buildSearchAlertDraft, hasSameCriteria } from './alertDraft';

const MANCHESTER = { lat: 53.4808, lon: -2.2426 };

describe('buildRaceAlertDraft', () => {
  it('takes the band and the main surface of the race', () => {
    const race = buildRace({ distanceKm: 21.1, surface: { road: 0.3, gravel: 0, trail: 0.7 } });

    expect(buildRaceAlertDraft(race, undefined, 'metric')).toEqual({
      sport: 'run',
      filter: { distanceBand: 'half', surface: 'trail', months: [] },
    });
  });

  it.each([
    ['at home', MANCHESTER, 100],
    ['in London', { lat: 51.5, lon: -0.12 }, 300],
    ['in New York', { lat: 40.7, lon: -74 }, undefined],
  ])('sets a travel limit that includes a race %s', (_, location, expectedKm) => {
    expect(buildRaceAlertDraft(buildRace(location), MANCHESTER, 'metric').filter.maxTravelKm).toBe(expectedKm);
  });
});

describe('buildSearchAlertDraft', () => {
  it.each([
    ['2027-11-30', '2028-01-01', [1, 11, 12]],
    ['2027-04-01', '2027-04-01', [4]],
    ['2027-01-11', '2028-01-11', []],
  ])('turns the window from %s to %s into months', (start, end, expectedMonths) => {
    const draft = buildSearchAlertDraft({ sport: 'run', query: '', dateWindow: { start, end } }, undefined);

    expect(draft.filter.months).toEqual(expectedMonths);
  });
});

describe('buildAlertCriteria', () => {
  const draft = { sport: 'run', filter: { maxTravelKm: 100, months: [] } };

  it('rounds the home point', () => {
    expect(buildAlertCriteria(draft, MANCHESTER)).toMatchObject({ homeLat: 53.48, homeLon: -2.24 });
  });

  it('omits the home point without a travel limit', () => {
    expect(buildAlertCriteria({ sport: 'run', filter: { months: [] } }, MANCHESTER)).not.toHaveProperty('homeLat');
  });

  it('omits the travel limit without a home point', () => {
    expect(buildAlertCriteria(draft, undefined)).toEqual({ sport: 'run', filter: { months: [] } });
  });
});

it('ignores the order of months when it compares criteria', () => {
  const first = { sport: 'run', filter: { months: [4, 10] } };

  expect(hasSameCriteria(first, { sport: 'run', filter: { months: [10, 4] } })).toBe(true);
});
