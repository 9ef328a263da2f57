import { formatDistanceBandRange, getDistanceBand } from './distanceBands';

it.each([
  ['run', 7.5, '5k'],
  ['run', 7.6, '10k'],
  ['run', 30, 'half'],
  ['run', 43, 'marathon'],
  ['run', 43.1, 'ultra'],
  ['ride', 60, 'short'],
  ['ride', 110, 'medium'],
  ['ride', 170, 'long'],
  ['ride', 171, 'epic'],
])('puts a %s of %d km in the band %s', (sport, distanceKm, expected) => {
  expect(getDistanceBand({ sport, distanceKm })).toBe(expected);
});

it.each([
  ['5k', 'metric', 'Up to 7.5 km'],
  ['half', 'imperial', '9.3 – 18.6 mi'],
  ['epic', 'metric', 'Over 170 km'],
])('shows the band %s in %s units as "%s"', (band, unitSystem, expected) => {
  expect(formatDistanceBandRange(band, unitSystem)).toBe(expected);
});
