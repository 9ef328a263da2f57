import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import { YStack } from 'tamagui';

import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import { countDaysBetween } from '../../lib/dates/calendarDate';
import { formatCountdown, formatShortDate } from '../../lib/dates/formatDate';
import { isUpcoming, type TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatCount } from '../../lib/units/decimal';
import { formatDistance } from '../../lib/units/quantity';
import { usePalette } from '../../theme/usePalette';
import { SummaryCard } from '../ui/Card';
import { ChartCanvas, ChartLabel } from '../ui/ChartCanvas';
import { Text } from '../ui/Text';

const TIMELINE_HEIGHT = 40;
const AXIS_Y = 10;
const GOAL_RADIUS = 8;
const RACE_RADIUS = 5;

/** The number and total distance of the races ahead, and their spacing in time. Renders nothing without any. */
export function SeasonOverview({ views }: { views: TrackedRaceView[] }): ReactElement | null {
  const unitSystem = useUnitSystem();
  const upcomingViews = views.filter(isUpcoming);
  const lastView = upcomingViews.at(-1);
  if (!lastView) return null;

  const totalKm = upcomingViews.reduce((sum, { race }) => sum + race.distanceKm, 0);
  return (
    <SummaryCard paddingBottom="lg">
      <YStack gap="xxs">
        <Text variant="overline" color="accent">
          Ahead of you
        </Text>
        <Text variant="numeral">
          {formatCount(upcomingViews.length, 'race')} · {formatDistance(totalKm, unitSystem)}
        </Text>
      </YStack>
      <RaceTimeline views={upcomingViews} endDate={lastView.race.date} />
    </SummaryCard>
  );
}

function RaceTimeline({ views, endDate }: { views: TrackedRaceView[]; endDate: string }): ReactElement {
  const today = useToday();
  const { accent, divider, surface, text } = usePalette();
  const dayCount = Math.max(1, countDaysBetween(today, endDate));
  const summary = views.map(({ race }) => `${race.name}: ${formatCountdown(race.date, today)}`).join('. ');
  return (
    <ChartCanvas height={TIMELINE_HEIGHT} summary={summary}>
      {(width) => (
        <>
          <Line x1={2} x2={width - 2} y1={AXIS_Y} y2={AXIS_Y} stroke={divider} strokeWidth={4} strokeLinecap="round" />
          {views.map(({ race, trackedRace: { isGoal } }) => (
            <Circle
              key={race.id}
              cx={GOAL_RADIUS + (countDaysBetween(today, race.date) / dayCount) * (width - 2 * GOAL_RADIUS)}
              cy={AXIS_Y}
              r={(isGoal ? GOAL_RADIUS : RACE_RADIUS) + 1}
              fill={isGoal ? accent : text}
              stroke={surface}
              strokeWidth={2}
            />
          ))}
          <ChartLabel x={0} y={TIMELINE_HEIGHT - 4}>
            Today
          </ChartLabel>
          <ChartLabel x={width} y={TIMELINE_HEIGHT - 4} textAnchor="end">
            {endDate === today ? '' : formatShortDate(endDate, today)}
          </ChartLabel>
        </>
      )}
    </ChartCanvas>
  );
}
