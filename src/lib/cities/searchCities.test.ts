import { searchCities } from './searchCities';

function listLabels(query) {
  return searchCities(query).map(({ name, area }) => [name, area].join(', '));
}

it.each([
  ['zurich', 'Zürich, Zurich, Switzerland'],
  ['Zuerich', 'Zürich, Zurich, Switzerland'],
  ['SAO PAULO', 'São Paulo, São Paulo, Brazil'],
  ['Cologne', 'Köln, North Rhine-Westphalia, Germany'],
  ['München', 'Munich, Bavaria, Germany'],
  ['tromso', 'Tromsø, Norway'],
  ['saint louis', 'St. Louis, Missouri, United States'],
  [' manch', 'Manchester, England, United Kingdom'],
  ['york', 'York, England, United Kingdom'],
  ['new york', 'New York City, New York, United States'],
  ['Portland, Maine', 'Portland, Maine, United States'],
  ['portland me', 'Portland, Maine, United States'],
  ['London, Canada', 'London, Ontario, Canada'],
  ['Sydney NSW', 'Sydney, New South Wales, Australia'],
  ['Perth UK', 'Perth, Scotland, United Kingdom'],
])('finds "%s" as %s', (query, expected) => {
  expect(listLabels(query)[0]).toBe(expected);
});

it('lists equal names largest first', () => {
  expect(listLabels('Portland').slice(0, 2)).toEqual([
    'Portland, Oregon, United States',
    'Portland, Maine, United States',
  ]);
});

it('returns the coordinates of a city', () => {
  expect(searchCities('Manchester', 1)).toMatchObject([{ lat: 53.48, lon: -2.24 }]);
});

it.each(['', 'a', '|', '100%', 'xqzzy', 'Portland, France'])('finds nothing for "%s"', (query) => {
  expect(searchCities(query)).toEqual([]);
});
