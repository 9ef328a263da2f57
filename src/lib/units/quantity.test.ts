import {
  formatDistance,
  formatElevation,
  formatMass,
  formatSpeed,
  formatTargetDistance,
  formatWholeDistance,
} from './quantity';

it.each([
  [formatDistance, 21.0975, '21.1 km', '13.1 mi'],
  [formatWholeDistance, 300, '300 km', '186 mi'],
  [formatTargetDistance, 1.5 * 42.195, '63.3 km', '39.4 mi'],
  [formatTargetDistance, 1.5 * 4.2, '6.3 km', '4 mi'],
  [formatElevation, 600, '600 m', '1,969 ft'],
  [formatMass, 65.5, '65.5 kg', '144.4 lb'],
  [formatSpeed, 32.81, '32.8 km/h', '20.4 mph'],
])('%p shows %d as %s or %s', (formatValue, metricValue, metricText, imperialText) => {
  expect([formatValue(metricValue, 'metric'), formatValue(metricValue, 'imperial')]).toEqual([
    metricText,
    imperialText,
  ]);
});
