import { formatSurfaceMix, getDominantSurface } from './surface';

it.each([
  [{ road: 0.7, gravel: 0.2, trail: 0.1 }, 'road'],
  [{ road: 0.5, gravel: 0.5, trail: 0 }, 'gravel'],
  [{ road: 0.2, gravel: 0.4, trail: 0.4 }, 'trail'],
])('finds the dominant surface of %j to be %s', (surface, expected) => {
  expect(getDominantSurface(surface)).toBe(expected);
});

it.each([
  [{ road: 0.1, gravel: 0.2, trail: 0.7 }, '70% trail, 20% gravel, 10% road'],
  [{ road: 0.333, gravel: 0.333, trail: 0.333 }, '34% road, 33% gravel, 33% trail'],
  [{ road: 0.71, gravel: 0.29, trail: 0 }, '71% road, 29% gravel'],
])('shows %j as "%s"', (surface, expected) => {
  expect(formatSurfaceMix(surface)).toBe(expected);
});
