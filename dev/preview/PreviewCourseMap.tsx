import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import type { CourseMapProps } from '../../src/services/device';
import { usePalette } from '../../src/theme/usePalette';
import { projectCoursePath } from './projectCoursePath';

const GRID_SPACING = 24;

/** The browser has no map tiles, so this plots the route or the start on a plain grid. */
export function PreviewCourseMap({ raceName, start, coursePath, color, height }: CourseMapProps): ReactElement {
  const [width, setWidth] = useState(0);
  const palette = usePalette();
  const points = projectCoursePath(coursePath?.length ? coursePath : [start], width, height);
  const [startPoint] = points;

  return (
    <View
      role="img"
      aria-label={`Map of ${raceName}`}
      style={{ height, backgroundColor: palette.inset }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && startPoint !== undefined && (
        <Svg width={width} height={height}>
          <Path d={buildGridPath(width, height)} stroke={palette.divider} />
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={startPoint.x} cy={startPoint.y} r={points.length > 1 ? 13 : 28} fill={color} opacity={0.14} />
          <Circle cx={startPoint.x} cy={startPoint.y} r={8} fill={color} stroke={palette.inset} strokeWidth={3} />
        </Svg>
      )}
    </View>
  );
}

function buildGridPath(width: number, height: number): string {
  const columns = listGridOffsets(width).map((x) => `M${x} 0V${height}`);
  const rows = listGridOffsets(height).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join('');
}

/** One line passes through the centre, where a lone marker is. */
function listGridOffsets(length: number): number[] {
  const firstOffset = (length / 2) % GRID_SPACING;
  return Array.from({ length: Math.ceil(length / GRID_SPACING) }, (_, index) => firstOffset + index * GRID_SPACING);
}
