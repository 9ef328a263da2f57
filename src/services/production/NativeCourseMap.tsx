import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';

import type { Coordinates } from '../../api/schema.generated';
import type { CourseMapProps } from '../device';
import { getCourseRegion } from './getCourseRegion';

const ROUTE_STROKE_WIDTH = 4;

/** A still map. It takes no touches, so a drag that starts on it scrolls the screen. */
export function NativeCourseMap({ raceName, start, coursePath, color, height }: CourseMapProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const points = coursePath?.length ? coursePath : [start];
  const region = getCourseRegion(points);

  return (
    <View accessible role="img" aria-label={`Map of ${raceName}`} style={{ height, pointerEvents: 'none' }}>
      {/* Android reads `userInterfaceStyle` only on creation, and both platforms read `initialRegion` once. */}
      <MapView
        key={JSON.stringify([colorScheme, region])}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={colorScheme}
        toolbarEnabled={false}
        importantForAccessibility="no-hide-descendants"
      >
        {points.length > 1 && (
          <Polyline coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={ROUTE_STROKE_WIDTH} />
        )}
        <Marker coordinate={toLatLng(points[0] ?? start)} pinColor={color} />
      </MapView>
    </View>
  );
}

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}
