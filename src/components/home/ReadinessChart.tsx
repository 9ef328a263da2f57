import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { Race } from '../../api/schema.generated';
import { useToday } from '../../hooks/core/useToday';
import { useReadinessHistory } from '../../hooks/tracking/useTrackedRaces';
import {
  listReadinessSamples,
  READINESS_DAY_COUNT,
  READINESS_WEEK_COUNT,
  summarizeReadiness,
} from '../../lib/tracking/readinessSeries';
import { LineChart } from '../ui/LineChart';
import { Text } from '../ui/Text';

/** Days further apart than this are joined by a dotted line. */
const MAX_SOLID_GAP_DAYS = 7;
const Y_TICKS = [{ value: 0 }, { value: 50 }, { value: 100, label: '100' }];

/** The recorded readiness for the goal race, up to today or to race day if that has passed. */
export function ReadinessChart({ race }: { race: Race }): ReactElement | null {
  const today = useToday();
  const hasPassed = race.date < today;
  const samples = listReadinessSamples(useReadinessHistory(race.id), hasPassed ? race.date : today);
  if (hasPassed && samples.length === 0) return null;

  return (
    <YStack>
      <LineChart
        height={108}
        points={samples.map(({ dayOffset, readiness }) => ({ x: dayOffset, y: readiness }))}
        xDomain={[-READINESS_DAY_COUNT, 0]}
        yDomain={[0, 100]}
        xTicks={[
          { value: -READINESS_DAY_COUNT, label: `${READINESS_WEEK_COUNT} weeks ${hasPassed ? 'before' : 'ago'}` },
          { value: 0, label: hasPassed ? 'Race day' : 'Today' },
        ]}
        yTicks={Y_TICKS}
        maxSolidGap={MAX_SOLID_GAP_DAYS}
        dots="ends"
        summary={summarizeReadiness(samples, today)}
      />
      {samples.length <= 1 && !hasPassed && (
        <Text position="absolute" left={0} right="lg" bottom={31} variant="small" color="text-secondary">
          Your line starts today and grows from here
        </Text>
      )}
    </YStack>
  );
}
