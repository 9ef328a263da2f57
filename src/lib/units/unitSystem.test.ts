import { getDefaultUnitSystem } from './unitSystem';

it.each([
  ['us', 'US', 'imperial'],
  ['metric', 'US', 'metric'],
  ['uk', 'GB', 'metric'],
  [null, 'US', 'imperial'],
  [null, 'DE', 'metric'],
  [null, null, 'metric'],
])('defaults measurement system %s in region %s to %s', (measurementSystem, regionCode, expected) => {
  expect(getDefaultUnitSystem({ measurementSystem, regionCode })).toBe(expected);
});
