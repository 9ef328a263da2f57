import { getFitnessNumberField } from './fitnessNumberFields';
import { getQuantityField } from './quantityFields';

it.each([
  ['power', 'metric', '29', 'Power must be between 30 and 2,000 W'],
  ['mass', 'metric', '201', 'Mass must be between 30 and 200 kg'],
  ['mass', 'imperial', '66', 'Mass must be between 66.2 and 440.9 lb'],
  ['weeklyKm', 'metric', '2001', 'Weekly distance must be between 0 and 2,000 km'],
  ['longestKm', 'imperial', '622', 'Longest session must be between 0 and 621.3 mi'],
  ['mass', 'metric', '65abc', 'Enter mass as a number'],
  ['weeklyKm', 'metric', '', 'Enter weekly distance as a number'],
  ['weeklyKm', 'metric', '1,200', 'Type 1200 or 1.2: “1,200” could mean either'],
  ['longestKm', 'metric', '1.200', 'Type 1200 or 1.2: “1.200” could mean either'],
])('rejects %s in %s units of "%s"', (name, unitSystem, text, error) => {
  expect(getQuantityField(name, unitSystem).parse(text)).toEqual({ error });
});

it.each([
  ['power', '1,200', 1200],
  ['power', '1.200', 1200],
  ['mass', '65,5', 65.5],
  ['weeklyKm', '0', 0],
  ['longestKm', '42,195', 42.195],
])('reads %s of "%s" as %d', (name, text, value) => {
  expect(getQuantityField(name, 'metric').parse(text)).toEqual({ value });
});

it('stores miles as unrounded kilometres', () => {
  expect(getQuantityField('weeklyKm', 'imperial').parse('117').value).toBeCloseTo(188.293248, 6);
});

it.each([
  ['weeklyKm', '117'],
  ['longestKm', '13.1'],
  ['power5s', '1200'],
  ['thresholdPace', '7:59'],
])('reopens imperial %s of %s as typed', (kind, text) => {
  const field = getFitnessNumberField(kind, 'imperial');

  expect(field.format(field.parse(text).value)).toBe(text);
});
