import type { ReactElement } from 'react';
import { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { usePalette } from '../../theme/usePalette';
import { ChartCanvas, ChartLabel } from './ChartCanvas';

const PADDING = { top: 22, bottom: 22, side: 6 };

interface ChartPoint {
  x: number;
  y: number;
  /** Drawn above the point. */
  label?: string;
}

interface AxisTick {
  value: number;
  label?: string;
}

interface LineChartProps {
  /** In ascending order of `x`. */
  points: ChartPoint[];
  xDomain: [number, number];
  /** The values at the bottom and the top of the chart. */
  yDomain: [number, number];
  xTicks: AxisTick[];
  /** Each draws a grid line. */
  yTicks: AxisTick[];
  summary: string;
  height?: number;
  /** Neighbours further apart than this are joined by a dotted line, since nothing is known between them. */
  maxSolidGap?: number;
  /** `ends` marks only the newest point and the last point before each gap. */
  dots?: 'all' | 'ends';
}

function scaleValue(value: number, [domainStart, domainEnd]: [number, number], start: number, end: number): number {
  if (domainStart === domainEnd) return (start + end) / 2;
  return start + ((value - domainStart) / (domainEnd - domainStart)) * (end - start);
}

function splitAtGaps(points: ChartPoint[], maxSolidGap: number): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous && point.x - previous.x <= maxSolidGap) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

export function LineChart(props: LineChartProps): ReactElement {
  const { points, xDomain, yDomain, xTicks, yTicks, summary, height = 132 } = props;
  const { maxSolidGap = Infinity, dots = 'all' } = props;
  const palette = usePalette();
  const baseline = height - PADDING.bottom;
  const runs = splitAtGaps(points, maxSolidGap);
  const dottedPoints = dots === 'all' ? points : runs.flatMap((run) => run.slice(-1));
  const getY = (value: number): number => scaleValue(value, yDomain, baseline, PADDING.top);

  function drawChart(width: number): ReactElement {
    const getX = (value: number): number => scaleValue(value, xDomain, PADDING.side, width - PADDING.side);
    const formatPoints = (run: ChartPoint[]): string => run.map(({ x, y }) => `${getX(x)},${getY(y)}`).join(' ');
    const getBaselinePoints = (run: ChartPoint[]): ChartPoint[] => run.map(({ x }) => ({ x, y: yDomain[0] })).reverse();
    const getLabelPosition = (value: number): { x: number; textAnchor: 'start' | 'middle' | 'end' } => {
      const x = getX(value);
      if (x < width * 0.08) return { x: x - PADDING.side, textAnchor: 'start' };
      if (x > width * 0.92) return { x: x + PADDING.side, textAnchor: 'end' };
      return { x, textAnchor: 'middle' };
    };
    const stroke = { stroke: palette.accent, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

    return (
      <>
        {yTicks.map(({ value, label }) => (
          <G key={value}>
            <Line x1={0} x2={width} y1={getY(value)} y2={getY(value)} stroke={palette.divider} />
            <ChartLabel x={0} y={getY(value) - 4}>
              {label}
            </ChartLabel>
          </G>
        ))}
        {runs.length > 1 && (
          <Polyline points={formatPoints(points)} {...stroke} strokeWidth={1.5} strokeDasharray="1 5" />
        )}
        {runs.map((run, index) => (
          <G key={index}>
            <Polygon points={formatPoints([...run, ...getBaselinePoints(run)])} fill={palette.accent} opacity={0.13} />
            <Polyline points={formatPoints(run)} {...stroke} strokeWidth={2.5} />
          </G>
        ))}
        {dottedPoints.map(({ x, y, label }, index) => (
          <G key={index}>
            <Circle cx={getX(x)} cy={getY(y)} r={4} fill={palette.accent} />
            <ChartLabel variant="smallStrong" color="text" y={getY(y) - 12} {...getLabelPosition(x)}>
              {label}
            </ChartLabel>
          </G>
        ))}
        {xTicks.map(({ value, label }) => (
          <ChartLabel key={value} y={height - 4} {...getLabelPosition(value)}>
            {label}
          </ChartLabel>
        ))}
      </>
    );
  }

  return (
    <ChartCanvas height={height} summary={summary}>
      {drawChart}
    </ChartCanvas>
  );
}
