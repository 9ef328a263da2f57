import type { ReactElement } from 'react';

import type { FitnessNumberKind } from '../../../api/schema.generated';
import { useUnitSystem } from '../../../hooks/useAthlete';
import { useToday } from '../../../hooks/useToday';
import { countDaysBetween } from '../../../lib/dates/calendarDate';
import { formatShortDate } from '../../../lib/dates/formatDate';
import type { HistoryPoint } from '../../../lib/fitness/numberHistory';
import { formatNumberValue } from '../../../lib/fitness/numberLabels';
import { LineChart } from '../../ui/LineChart';

const MAX_DOTTED_POINT_COUNT = 16;
/** The space below and above the line, as fractions of the span of its values. */
const MARGIN = { below: 0.35, above: 0.1 };

/** `points` are oldest first. A lower pace is drawn higher, so that up means fitter on every chart. */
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
  const values = points.map(({ value }) => value);
  const extremes = [Math.min(...values), Math.max(...values)];
  const [bottom = 0, top = 0] = kind === 'thresholdPace' ? extremes.reverse() : extremes;
  // A constant value is drawn level, halfway up.
  const span = top - bottom;
  const yDomain: [number, number] =
    span === 0 ? [top - 1, top + 1] : [bottom - span * MARGIN.below, top + span * MARGIN.above];

  return (
    <LineChart
      points={points.map((point) => ({ x: getX(point), y: point.value }))}
      xDomain={[0, getX(last)]}
      yDomain={yDomain}
      xTicks={[...new Set([first, last])].map((point) => ({
        value: getX(point),
        label: formatShortDate(point.date, today),
      }))}
      yTicks={[...new Set([bottom, top])].map((value) => ({ value, label: formatValue(value) }))}
      dots={points.length > MAX_DOTTED_POINT_COUNT ? 'ends' : 'all'}
      height={156}
      summary={
        first === last
          ? `History: ${describePoint(last)}`
          : `History: from ${describePoint(first)} to ${describePoint(last)}`
      }
    />
  );
}
