import { formatAlertScope, formatAlertTitle } from './describeAlert';

it.each([
  ['run', {}, 'All runs'],
  ['run', { distanceBand: '10k' }, '10Ks'],
  ['run', { distanceBand: 'half', surface: 'road' }, 'Road half marathons'],
  ['ride', { distanceBand: 'long', surface: 'gravel' }, 'Long gravel rides'],
])('names a %s alert with %j', (sport, filter, expectedTitle) => {
  expect(formatAlertTitle({ sport, filter: { ...filter, months: [] } })).toBe(expectedTitle);
});

it.each([
  [[], 'Anywhere · Any month'],
  [[10, 4, 5], 'Anywhere · Apr, May, Oct'],
  [[1, 2, 6, 11, 12], 'Anywhere · Jun, Nov – Feb'],
])('describes the months %j', (months, expectedScope) => {
  expect(formatAlertScope({ sport: 'run', filter: { months } }, undefined, 'metric')).toBe(expectedScope);
});

it.each([
  ['the same home', { lat: 53.4808, lon: -2.2426 }, 'Within 62 mi · Any month'],
  ['a new home', { lat: 51.5, lon: -0.12 }, 'Within 62 mi of your old home · Any month'],
])('describes the travel limit of an athlete with %s', (_, home, expectedScope) => {
  const alert = { sport: 'run', homeLat: 53.48, homeLon: -2.24, filter: { maxTravelKm: 100, months: [] } };

  expect(formatAlertScope(alert, home, 'imperial')).toBe(expectedScope);
});
