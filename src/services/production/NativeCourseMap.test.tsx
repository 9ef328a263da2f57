import { render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { NativeCourseMap } from './NativeCourseMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const COURSE_PATH = [
  { lat: 51, lon: -1 },
  { lat: 52, lon: 1 },
];

function renderMap(coursePath) {
  const start = { lat: 51.5, lon: -0.12 };
  render(<NativeCourseMap raceName="Spring Half" start={start} coursePath={coursePath} color="blue" height={180} />);
}

it('labels the map with the race name', () => {
  renderMap();

  expect(screen.getByRole('img', { name: 'Map of Spring Half' })).toBeOnTheScreen();
});

it.each([[undefined], [[]]])('shows a marker and no route when coursePath is %j', (coursePath) => {
  renderMap(coursePath);

  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 51.5, longitude: -0.12 });
  expect(screen.UNSAFE_queryByType('Polyline')).toBeNull();
});

it('draws the course path', () => {
  renderMap(COURSE_PATH);

  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([
    { latitude: 51, longitude: -1 },
    { latitude: 52, longitude: 1 },
  ]);
});

it('frames the whole course path with a margin', () => {
  renderMap(COURSE_PATH);

  expect(screen.UNSAFE_getByType('MapView').props.initialRegion).toEqual({
    latitude: 51.5,
    longitude: 0,
    latitudeDelta: 1.3,
    longitudeDelta: 2.6,
  });
});

it('follows the dark theme', () => {
  useColorScheme.mockReturnValueOnce('dark');

  renderMap();

  expect(screen.UNSAFE_getByType('MapView').props.userInterfaceStyle).toBe('dark');
});
