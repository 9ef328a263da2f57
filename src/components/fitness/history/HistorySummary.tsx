import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import type { FitnessNumberKind } from '../../../api/schema.generated';
import { useUnitSystem } from '../../../hooks/account/useAthlete';
import { useToday } from '../../../hooks/core/useToday';
import { addCalendarMonths } from '../../../lib/dates/calendarDate';
import { formatLastUpdated, formatWeekRange } from '../../../lib/dates/formatDate';
import { buildHistorySeries, type HistoryRow } from '../../../lib/fitness/numberHistory';
import { formatNumberValue } from '../../../lib/fitness/numberLabels';
import { SummaryCard } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { HistoryChart } from './HistoryChart';

const PERIODS = [
  { value: 'quarter', label: '3 months', monthCount: 3 },
  { value: 'year', label: '1 year', monthCount: 12 },
];
const ALL_TIME = { value: 'all', label: 'All', startDate: undefined };

interface HistorySummaryProps {
  kind: FitnessNumberKind;
  /** Newest first. */
  rows: HistoryRow[];
  newestRow: HistoryRow;
}

/** The newest value over the chart. A period is offered only if it leaves something out. */
export function HistorySummary({ kind, rows, newestRow }: HistorySummaryProps): ReactElement {
  const today = useToday();
  const unitSystem = useUnitSystem();
  const [periodName, setPeriodName] = useState('year');
  const periods = PERIODS.map((period) => ({
    ...period,
    startDate: addCalendarMonths(newestRow.date, -period.monthCount),
  })).filter(({ startDate }) => rows.some(({ date }) => date < startDate));
  const period = periods.find(({ value }) => value === periodName) ?? ALL_TIME;
  const { points, isMonthly } = buildHistorySeries(rows, period.startDate);
  const { value, weekStart, enteredAt } = newestRow.entry;
  const notes = [
    formatLastUpdated(enteredAt, today),
    isMonthly && 'Monthly averages',
    kind === 'thresholdPace' && points.length > 1 && 'Up is faster',
  ];

  return (
    <YStack paddingHorizontal="gutter" paddingTop="lg" gap="md">
      <SummaryCard gap="sm">
        <YStack>
          <Text variant="overline" color="accent">
            {weekStart === undefined ? 'Now' : formatWeekRange(weekStart)}
          </Text>
          <Text variant="title">{formatNumberValue(kind, value, unitSystem)}</Text>
          <Text variant="caption" color="text-secondary">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </YStack>
        <HistoryChart kind={kind} points={points} />
        {points.length === 1 && (
          <Text variant="caption" color="text-secondary">
            Your trend builds with each update.
          </Text>
        )}
      </SummaryCard>
      {periods.length > 0 && (
        <SegmentedControl
          label="Chart period"
          options={[...periods, ALL_TIME]}
          value={period.value}
          onChange={setPeriodName}
        />
      )}
    </YStack>
  );
}
