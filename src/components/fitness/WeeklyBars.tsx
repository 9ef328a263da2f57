import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { formatDateParts, formatWeekRange } from '../../lib/dates/formatDate';
import { formatDistance, formatQuantityParts } from '../../lib/units/quantity';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { ChartCanvas, ChartLabel } from '../ui/ChartCanvas';

const LABEL_HEIGHT = 22;
const MIN_BAR_HEIGHT = 3;
const MISSING_BAR_HEIGHT = 28;

interface WeeklyBarsProps {
  /** Oldest first. A week without a distance is drawn as a dashed outline. */
  weeks: { weekStart: string; distanceKm: number | undefined }[];
  height?: number;
}

export function WeeklyBars({ weeks, height = 128 }: WeeklyBarsProps): ReactElement {
  const palette = usePalette();
  const unitSystem = useUnitSystem();
  const maxKm = Math.max(1, ...weeks.map(({ distanceKm = 0 }) => distanceKm));
  const baseline = height - LABEL_HEIGHT;
  const spokenWeeks = weeks.map(
    ({ weekStart, distanceKm }) =>
      `${formatWeekRange(weekStart)} ${distanceKm === undefined ? 'not entered' : formatDistance(distanceKm, unitSystem)}`,
  );

  function drawBars(chartWidth: number): ReactElement[] {
    const width = (chartWidth - space.md * (weeks.length - 1)) / weeks.length;
    return weeks.map(({ weekStart, distanceKm }, index) => {
      const isMissing = distanceKm === undefined;
      const barHeight = isMissing
        ? MISSING_BAR_HEIGHT
        : Math.max(MIN_BAR_HEIGHT, (distanceKm / maxKm) * (baseline - LABEL_HEIGHT));
      const x = index * (width + space.md);
      const y = baseline - barHeight;
      const bar = { x: x + 0.5, y, width: width - 1, height: barHeight, rx: Math.min(radius.sm, barHeight / 2) };
      const { day, month } = formatDateParts(weekStart);
      return (
        <G key={weekStart}>
          {isMissing ? (
            <Rect {...bar} fill="none" stroke={palette['input-border']} strokeDasharray="3 4" />
          ) : (
            <Rect {...bar} fill={palette.accent} opacity={index === weeks.length - 1 ? 1 : 0.3} />
          )}
          <ChartLabel variant="captionStrong" color="text" x={x + width / 2} y={y - 6} textAnchor="middle">
            {isMissing ? '–' : formatQuantityParts(distanceKm, 'distance', unitSystem).value}
          </ChartLabel>
          <ChartLabel variant="caption" x={x + width / 2} y={height - 4} textAnchor="middle">
            {`${day} ${month}`}
          </ChartLabel>
        </G>
      );
    });
  }

  return (
    <ChartCanvas height={height} summary={`Weekly distance: ${spokenWeeks.join(', ')}`}>
      {drawBars}
    </ChartCanvas>
  );
}
