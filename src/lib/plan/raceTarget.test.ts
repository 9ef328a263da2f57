import { getRaceTarget, parseTargetTime } from './raceTarget';

const MARATHON = { sport: 'run', distanceKm: 42.195 };
const PREDICTION = { lowSec: 13_800, midSec: 14_400, highSec: 15_000 };

describe('getRaceTarget', () => {
  it('defaults to the predicted middle time', () => {
    expect(getRaceTarget({ race: MARATHON, trackedRace: {}, prediction: PREDICTION }).targetSec).toBe(14_400);
  });

  it('keeps the athlete’s target without a prediction', () => {
    expect(getRaceTarget({ race: MARATHON, trackedRace: { targetSec: 12_600 } }).targetSec).toBe(12_600);
  });

  it('is undefined without a target and a prediction', () => {
    expect(getRaceTarget({ race: MARATHON, trackedRace: {} })).toBeUndefined();
  });
});

describe('parseTargetTime', () => {
  it.each([
    ['3:45:00', { value: 13_500 }],
    ['3:45', { error: 'That reads as minutes and seconds. For hours, type 3:45:00' }],
    ['50:30', { error: 'That works out at 1:12 /km. Check the time' }],
    ['0:00', { error: 'Target time must be above zero and under 48 hours' }],
  ])('reads "%s" for a marathon', (text, expected) => {
    expect(parseTargetTime(text, MARATHON, 'metric')).toEqual(expected);
  });
});
