import { buildRace, buildRunFitness, TODAY } from '../../../test/support/builders';
import { rankRacesByFit } from './rankRacesByFit';
import { buildSearchRows } from './searchRows';

function listIds(rows) {
  return rows.map((row) => row.race.id);
}

describe('rankRacesByFit', () => {
  it.each([
    ['fit score before course share', { id: 'a', distanceKm: 42.195 }, { id: 'b', gainM: 900 }],
    ['cutoff risk before course share', { id: 'a', cutoffMin: 52 }, { id: 'b', gainM: 900 }],
    ['course share before date', { id: 'a', gainM: 100, date: '2027-03-01' }, { id: 'b' }],
    ['date when course shares round alike', { id: 'a' }, { id: 'b', gainM: 20, date: '2027-03-01' }],
    ['id last', { id: 'c' }, { id: 'b' }],
  ])('orders by %s', (_, worseRace, betterRace) => {
    const races = [buildRace(worseRace), buildRace(betterRace)];

    expect(listIds(rankRacesByFit(races, buildRunFitness(), TODAY))).toEqual([betterRace.id, worseRace.id]);
  });

  it('leaves out races of another sport', () => {
    expect(rankRacesByFit([buildRace({ sport: 'ride' })], buildRunFitness(), TODAY)).toEqual([]);
  });
});

describe('buildSearchRows', () => {
  const races = [
    buildRace({ id: 'fit', lat: 55 }),
    buildRace({ id: 'near', gainM: 300, date: '2027-05-01' }),
    buildRace({ id: 'soon', gainM: 600, date: '2027-03-01', lat: 52.5 }),
  ];
  const context = { fitness: buildRunFitness(), home: { lat: 51.5, lon: -0.12 }, today: TODAY };

  it.each([
    ['fit', ['fit', 'near', 'soon']],
    ['date', ['soon', 'near', 'fit']],
    ['travel', ['near', 'soon', 'fit']],
  ])('sorts by %s', (sortOrder, expected) => {
    expect(listIds(buildSearchRows(races, sortOrder, context))).toEqual(expected);
  });

  it.each([
    ['fit', 'fitness'],
    ['travel', 'home'],
  ])('sorts by date instead of %s without %s', (sortOrder, missingKey) => {
    const rows = buildSearchRows(races, sortOrder, { ...context, [missingKey]: undefined });

    expect(listIds(rows)).toEqual(['soon', 'near', 'fit']);
  });

  it('measures 342 km from London to Paris', () => {
    const [row] = buildSearchRows([buildRace({ lat: 48.86, lon: 2.35 })], 'fit', context);

    expect(Math.round(row.travelKm)).toBe(342);
  });
});
