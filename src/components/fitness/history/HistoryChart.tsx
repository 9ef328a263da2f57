import type { ReactElement } from 'react';

import type { FitnessNumberKind } from '../../../api/schema.generated';
import { useUnitSystem } from '../../../hooks/account/useAthlete';
import { useToday } from '../../../hooks/core/useToday';
import { countDaysBetween } from '../../../lib/dates/calendarDate';
import { formatShortDate } from '../../../lib/dates/formatDate';
import { isDistanceKind } from '../../../lib/fitness/currentNumbers';
import type { HistoryPoint } from '../../../lib/fitness/numberHistory';
import { formatNumberValue } from '../../../lib/fitness/numberLabels';
import { LineChart } from '../../ui/LineChart';

const MAX_DOTTED_POINT_COUNT = 16;
/** The space below the line, as a fraction of the span of its values. It keeps the line clear of the axis label. */
const BOTTOM_MARGIN = 0.5;

/** The values at the bottom and the top. A lower pace is drawn higher, so that up means fitter on every chart. */
function getValueDomain(kind: FitnessNumberKind, values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min === max) return [min, max];
  if (isDistanceKind(kind)) return [0, max];

  const margin = (max - min) * BOTTOM_MARGIN;
  return kind === 'thresholdPace' ? [max + margin, min] : [Math.max(0, min - margin), max];
}

/** `points` are oldest first. */
export function HistoryChart({
  kind,
  points,
}: {
  kind: FitnessNumberKind;
  points: HistoryPoint[];
}): ReactElement | null {
  const today = useToday();
  const unitSystem = useUnitSystem();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const formatValue = (value: number): string => formatNumberValue(kind, value, unitSystem);
  const describePoint = ({ date, value }: HistoryPoint): string =>
    `${formatValue(value)} on ${formatShortDate(date, today)}`;
  const getX = ({ date }: HistoryPoint): number => countDaysBetween(first.date, date);
  const yDomain = getValueDomain(
    kind,
    points.map(({ value }) => value),
  );
  const isConstant = yDomain[0] === yDomain[1];

  return (
    <LineChart
      points={points.map((point) => ({ x: getX(point), y: point.value }))}
      xDomain={[0, getX(last)]}
      yDomain={yDomain}
      xTicks={[...new Set([first, last])].map((point) => ({
        value: getX(point),
        label: formatShortDate(point.date, today),
      }))}
      yTicks={[...new Set(yDomain)].map((value) => ({ value, label: formatValue(value) }))}
      dots={points.length > MAX_DOTTED_POINT_COUNT ? 'ends' : 'all'}
      height={isConstant ? 84 : 156}
      summary={
        first === last
          ? `History: ${describePoint(last)}`
          : `History: from ${describePoint(first)} to ${describePoint(last)}`
      }
    />
  );
}
