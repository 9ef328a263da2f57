import fc from 'fast-check';

import { PROPERTY_OPTIONS, raceArbitrary } from '../../../test/support/arbitraries';
import { buildRace, TODAY } from '../../../test/support/builders';
import { buildSeasonPlan, countTaperDaysLost } from './buildSeasonPlan';
import { countBlockDays, findBlockOnDate } from './planBlocks';

const peakRace = buildRace({ id: 'peak', date: '2027-10-01', distanceKm: 42.195 });

function listBlocks(inputs) {
  return buildSeasonPlan({ today: TODAY, peakRace, ...inputs }).map(({ kind, start, end, raceId }) =>
    [kind, start.slice(5), end.slice(5), raceId].join(' '),
  );
}

it('tapers 17–30 Sep and recovers 2–6 Oct for a marathon on 1 Oct (acceptance check 10)', () => {
  expect(buildSeasonPlan({ today: TODAY, peakRace })).toEqual([
    { kind: 'build', start: '2027-01-11', end: '2027-09-16', raceId: 'peak' },
    { kind: 'taper', start: '2027-09-17', end: '2027-09-30', raceId: 'peak' },
    { kind: 'recovery', start: '2027-10-02', end: '2027-10-06', raceId: 'peak' },
  ]);
});

it.each([
  ['run', 21.0975, 14],
  ['run', 21, 7],
  ['ride', 20, 14],
])('tapers a %s of %d km for %d days', (sport, distanceKm, expected) => {
  const [, taper] = buildSeasonPlan({ today: TODAY, peakRace: { ...peakRace, sport, distanceKm } });

  expect(countBlockDays(taper)).toBe(expected);
});

it('splits the build around the focus race and its recovery', () => {
  expect(listBlocks({ focusRace: buildRace({ id: 'focus', date: '2027-03-07' }) }).slice(0, 3)).toEqual([
    'build 01-11 03-06 peak',
    'recovery 03-08 03-10 focus',
    'build 03-11 09-16 peak',
  ]);
});

it('lets recovery from the focus race cut into the taper', () => {
  const inputs = { today: TODAY, peakRace, focusRace: buildRace({ id: 'focus', date: '2027-09-15' }) };

  expect(listBlocks(inputs).slice(1, 3)).toEqual(['recovery 09-16 09-18 focus', 'taper 09-19 09-30 peak']);
  expect(countTaperDaysLost(inputs)).toBe(2);
});

it('loses no taper day to a focus race after the peak race', () => {
  expect(countTaperDaysLost({ today: TODAY, peakRace, focusRace: buildRace({ date: '2027-10-03' }) })).toBe(0);
});

it('gives overlapping recovery days to the more recent race', () => {
  expect(listBlocks({ focusRace: buildRace({ id: 'focus', date: '2027-10-03' }) }).slice(2)).toEqual([
    'recovery 10-02 10-02 peak',
    'recovery 10-04 10-06 focus',
  ]);
});

it.each([
  ['2027-09-25', ['taper 09-25 09-30 peak', 'recovery 10-02 10-06 peak']],
  ['2027-10-01', ['recovery 10-02 10-06 peak']],
  ['2027-10-07', []],
])('starts no block before %s', (today, expected) => {
  expect(listBlocks({ today })).toEqual(expected);
});

it('is empty without a peak race', () => {
  expect(listBlocks({ peakRace: undefined, focusRace: buildRace() })).toEqual([]);
});

it('finds the block on its last day', () => {
  expect(findBlockOnDate(buildSeasonPlan({ today: TODAY, peakRace }), '2027-09-30').kind).toBe('taper');
});

it('keeps blocks non-empty, in order, without overlap and off race days', () => {
  const property = fc.property(raceArbitrary, raceArbitrary, (peak, focus) => {
    const blocks = buildSeasonPlan({ today: TODAY, peakRace: peak, focusRace: { ...focus, id: 'focus' } });

    blocks.forEach(({ start, end }, index) => {
      expect(start > (blocks[index - 1]?.end ?? '2027-01-10')).toBe(true);
      expect(start <= end).toBe(true);
    });
    expect([peak, focus].map((race) => findBlockOnDate(blocks, race.date))).toEqual([undefined, undefined]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
