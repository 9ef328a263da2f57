import type { ReactElement } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { formatDateParts } from '../../lib/dates/formatDate';
import { describeRangePosition } from '../../lib/results/describeResult';
import { getRangePosition } from '../../lib/results/judgeResult';
import type { ScoredFinish } from '../../lib/results/recentFinishes';
import { usePalette } from '../../theme/usePalette';
import { ChartCanvas, ChartLabel } from '../ui/ChartCanvas';

const HEIGHT = 200;
const PLOT = { top: 18, bottom: HEIGHT - 50 };
const MIDDLE_Y = (PLOT.top + PLOT.bottom) / 2;
const RANGE_WIDTH = 18;
const DOT_RADIUS = 5;
/** Limits of the axis, as fractions of the middle time. A finish beyond the larger one is drawn at the edge. */
const AXIS_EXTENT = { min: 0.07, max: 0.25 };

/** Without `finishSec` only the range is drawn. */
export type FinishChartEntry = Omit<ScoredFinish, 'finishSec'> & { finishSec?: number };

function describeEntry({ race, range, finishSec }: FinishChartEntry): string {
  return `${race.name}: ${finishSec === undefined ? 'No result yet' : describeRangePosition(finishSec, range)}`;
}

function calculateAxisExtent(entries: FinishChartEntry[]): number {
  const deviations = entries.map(({ range, finishSec = range.midSec }) => Math.abs(finishSec / range.midSec - 1));
  return Math.min(AXIS_EXTENT.max, Math.max(AXIS_EXTENT.min, ...deviations));
}

/** Each finish as a dot on its predicted range, scaled to the middle of that range. `entries` are oldest first. */
export function FinishChart({ entries }: { entries: FinishChartEntry[] }): ReactElement {
  const palette = usePalette();
  const extent = calculateAxisExtent(entries);

  function drawEntry({ race, range, finishSec }: FinishChartEntry, x: number): ReactElement {
    const getY = (seconds: number): number => {
      const fraction = Math.max(-1, Math.min(1, (seconds / range.midSec - 1) / extent));
      return MIDDLE_Y + fraction * (PLOT.bottom - MIDDLE_Y - 2 * DOT_RADIUS);
    };
    const isInside = finishSec !== undefined && getRangePosition(finishSec, range) === 'inside';
    const stroke = { stroke: isInside ? palette.accent : palette.warning, strokeWidth: 2 };
    const { day, month } = formatDateParts(race.date);
    return (
      <G key={race.id}>
        <Rect
          x={x - RANGE_WIDTH / 2}
          y={getY(range.lowSec)}
          width={RANGE_WIDTH}
          height={getY(range.highSec) - getY(range.lowSec)}
          rx={6}
          fill={palette.accent}
          opacity={0.3}
        />
        {finishSec !== undefined && (
          <>
            <Line x1={x} x2={x} y1={MIDDLE_Y} y2={getY(finishSec)} {...stroke} />
            <Circle
              cx={x}
              cy={getY(finishSec)}
              r={DOT_RADIUS}
              fill={isInside ? palette.accent : palette.surface}
              {...stroke}
            />
          </>
        )}
        <ChartLabel x={x} y={HEIGHT - 17} textAnchor="middle" variant="smallStrong" color="text">
          {day}
        </ChartLabel>
        <ChartLabel x={x} y={HEIGHT - 4} textAnchor="middle">
          {month}
        </ChartLabel>
      </G>
    );
  }

  return (
    <ChartCanvas height={HEIGHT} summary={['Each finish against its range', ...entries.map(describeEntry)].join('. ')}>
      {(width) => (
        <>
          <ChartLabel x={0} y={PLOT.top - 5}>
            Faster
          </ChartLabel>
          <ChartLabel x={0} y={PLOT.bottom + 13}>
            Slower
          </ChartLabel>
          {[PLOT.top, MIDDLE_Y, PLOT.bottom].map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.divider} />
          ))}
          {entries.map((entry, index) => drawEntry(entry, ((index + 0.5) * width) / entries.length))}
        </>
      )}
    </ChartCanvas>
  );
}
