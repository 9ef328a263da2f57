import { findNearestCity } from './findNearestCity';

it.each([
  [53.47, -2.23, 'Manchester'],
  [-36.85, 174.76, 'Auckland'],
  [-16.5, -179.9, 'Labasa'],
])('finds the city nearest to %d, %d', (lat, lon, expected) => {
  expect(findNearestCity({ lat, lon }).name).toBe(expected);
});

it('names the city instead of its district', () => {
  expect(findNearestCity({ lat: 52.52, lon: 13.4 }).name).toBe('Berlin');
});
