import { TODAY } from '../../../test/support/builders';
import { findFilterToRemove, listActiveFilters, removeFilter } from './activeFilters';
import { buildSearchParameters, changeSearchSport } from './searchFilters';

const HOME = { lat: 53.48095, lon: -2.23743 };
const DEFAULT_FILTERS = { sport: 'run', query: '' };
const CONTEXT = { home: HOME, unitSystem: 'metric', today: TODAY };

describe('buildSearchParameters', () => {
  it('defaults to 12 months within 300 km of the rounded home point', () => {
    expect(buildSearchParameters(DEFAULT_FILTERS, HOME, TODAY)).toEqual({
      sport: 'run',
      dateFrom: '2027-01-11',
      dateTo: '2028-01-11',
      lat: 53.48,
      lon: -2.24,
      maxKm: 300,
    });
  });

  it('searches everywhere for a query and sends no coordinates', () => {
    expect(buildSearchParameters({ sport: 'run', query: ' berlin ' }, HOME, TODAY)).toEqual({
      sport: 'run',
      query: 'berlin',
      dateFrom: '2027-01-11',
      dateTo: '2028-01-11',
    });
  });

  it('keeps a chosen travel limit for a query', () => {
    expect(buildSearchParameters({ sport: 'run', query: 'half', travelLimit: 50 }, HOME, TODAY).maxKm).toBe(50);
  });

  it('ignores a travel limit without a home point', () => {
    expect(buildSearchParameters({ ...DEFAULT_FILTERS, travelLimit: 50 }, undefined, TODAY).maxKm).toBeUndefined();
  });

  it('starts a date window no earlier than today', () => {
    const filters = { ...DEFAULT_FILTERS, dateWindow: { start: '2027-01-01', end: '2027-02-01' } };

    expect(buildSearchParameters(filters, HOME, TODAY)).toMatchObject({ dateFrom: TODAY, dateTo: '2027-02-01' });
  });
});

it('clears the band when the sport changes', () => {
  expect(changeSearchSport({ ...DEFAULT_FILTERS, band: 'half' }, 'ride')).toEqual({ sport: 'ride', query: '' });
});

describe('active filters', () => {
  const filters = { ...DEFAULT_FILTERS, band: 'half', surface: 'trail' };

  it('labels each filter', () => {
    expect(listActiveFilters(filters, CONTEXT).map(({ label }) => label)).toEqual(['Within 300 km', 'Trail', 'Half']);
  });

  it('does not return to the default travel limit after its removal', () => {
    expect(listActiveFilters(removeFilter(DEFAULT_FILTERS, 'travelLimit'), CONTEXT)).toEqual([]);
  });

  it('offers the filter whose removal gives a match', async () => {
    const filter = await findFilterToRemove(filters, CONTEXT, async ({ band }) => band === undefined);

    expect(filter).toEqual({ name: 'band', label: 'Half' });
  });

  it('offers the first filter when no single removal gives a match', async () => {
    expect((await findFilterToRemove(filters, CONTEXT, async () => false)).name).toBe('travelLimit');
  });
});
