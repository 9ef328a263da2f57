import { formatWattsPerKg, getPowerCurveWarning, getPredictingPowerKind } from './powerCurve';

it('accepts equal power at two durations', () => {
  expect(getPowerCurveWarning({ power5s: 920, power20m: 250, power60m: 250 })).toBeUndefined();
});

it('warns about rising power across a missing duration', () => {
  expect(getPowerCurveWarning({ power5m: 240, power60m: 250 })).toBe(
    'Your 60 min power is higher than your 5 min power. Power usually drops as an effort gets longer, so check both.',
  );
});

it.each([
  [{ power20m: 266, power60m: 250 }, 'power60m'],
  [{ power20m: 266 }, 'power20m'],
  [{ power5s: 920 }, undefined],
])('predicts %j from %s', (powerByKind, expected) => {
  expect(getPredictingPowerKind(powerByKind)).toBe(expected);
});

it('shows watts per kilogram with two decimals', () => {
  expect(formatWattsPerKg(250, 75)).toBe('3.33');
});
