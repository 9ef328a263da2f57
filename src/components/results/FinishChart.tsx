import type { ReactElement } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { formatDateParts } from '../../lib/dates/formatDate';
import { describeRangePosition } from '../../lib/results/describeResult';
import type { ScoredFinish } from '../../lib/results/scoredFinishes';
import { usePalette } from '../../theme/usePalette';
import { ChartCanvas, ChartLabel } from '../ui/ChartCanvas';

const HEIGHT = 190;
const PLOT = { top: 22, bottom: HEIGHT - 40 };
const MIDDLE_Y = (PLOT.top + PLOT.bottom) / 2;
const RANGE_WIDTH = 18;
const MIN_LABEL_WIDTH = 26;
/** Limits of the axis, as deviations. A finish beyond the larger one is drawn at the edge. */
const AXIS_EXTENT = { min: 0.08, max: 0.25 };

/** Each finish as a dot on its predicted range, scaled to the middle of that range. `finishes` are oldest first. */
export function FinishChart({ finishes }: { finishes: ScoredFinish[] }): ReactElement {
  const palette = usePalette();
  const largestDeviation = Math.max(AXIS_EXTENT.min, ...finishes.map(({ deviation }) => Math.abs(deviation)));
  const extent = Math.min(AXIS_EXTENT.max, largestDeviation);
  const getY = (deviation: number): number =>
    MIDDLE_Y + Math.max(-1, Math.min(1, deviation / extent)) * (PLOT.bottom - MIDDLE_Y - RANGE_WIDTH / 2);
  const descriptions = finishes.map(
    ({ race, finishSec, range }) => `${race.name}: ${describeRangePosition(finishSec, range)}`,
  );

  function drawChart(width: number): ReactElement {
    const columnWidth = width / finishes.length;
    const labelInterval = Math.ceil(MIN_LABEL_WIDTH / columnWidth);
    return (
      <>
        <ChartLabel x={0} y={PLOT.top - 8}>
          Faster
        </ChartLabel>
        <ChartLabel x={0} y={PLOT.bottom + 14}>
          Slower
        </ChartLabel>
        {[PLOT.top, MIDDLE_Y, PLOT.bottom].map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.divider} />
        ))}
        {finishes.map(({ race, result, range, deviation }, index) => {
          const x = (index + 0.5) * columnWidth;
          const top = getY(range.lowSec / range.midSec - 1);
          const bottom = getY(range.highSec / range.midSec - 1);
          const color = result.insideRange ? palette.accent : palette.warning;
          return (
            <G key={race.id}>
              <Rect
                x={x - RANGE_WIDTH / 2}
                y={top}
                width={RANGE_WIDTH}
                height={bottom - top}
                rx={6}
                fill={palette.accent}
                opacity={0.3}
              />
              <Line x1={x} x2={x} y1={MIDDLE_Y} y2={getY(deviation)} stroke={color} strokeWidth={2} />
              <Circle
                cx={x}
                cy={getY(deviation)}
                r={5}
                fill={result.insideRange ? color : palette.surface}
                stroke={color}
                strokeWidth={2}
              />
              {index % labelInterval === 0 && (
                <ChartLabel x={x} y={HEIGHT - 4} textAnchor="middle" color="text">
                  {formatDateParts(race.date).month}
                </ChartLabel>
              )}
            </G>
          );
        })}
      </>
    );
  }

  return (
    <ChartCanvas height={HEIGHT} summary={['Each finish against its range', ...descriptions].join('. ')}>
      {drawChart}
    </ChartCanvas>
  );
}
