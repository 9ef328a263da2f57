import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useOpenRace } from '../../hooks/useRaceDetail';
import { useCompletedRaces } from '../../hooks/useTrackedRaces';
import { useTrackRecord } from '../../hooks/useTrackRecord';
import { describeRangePosition } from '../../lib/results/describeResult';
import { listScoredFinishes } from '../../lib/results/scoredFinishes';
import { describeTendency, formatHitRate } from '../../lib/results/trackRecord';
import { formatCount } from '../../lib/units/decimal';
import { formatDuration } from '../../lib/units/duration';
import { DateTile } from '../tracking/DateTile';
import { SummaryCard } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { FinishChart } from './FinishChart';

const MAX_CHARTED_FINISH_COUNT = 10;

/** The hit rate, tendency and latest finishes of an athlete with at least one scored finish. */
export function TrackRecordReport(): ReactElement {
  const trackRecord = useTrackRecord();
  const { insideCount, scoredCount, didNotFinishCount, unscoredCount } = trackRecord;
  const finishes = listScoredFinishes(useCompletedRaces()).slice(0, MAX_CHARTED_FINISH_COUNT);
  const openRace = useOpenRace();
  return (
    <>
      <YStack paddingHorizontal="gutter" paddingVertical="lg">
        <SummaryCard>
          <YStack gap="xxs">
            <Text variant="overline" color="accent">
              Finishes inside your range
            </Text>
            <Text variant="title">{formatHitRate(trackRecord)}</Text>
            <Text color="text-secondary">{describeTendency(trackRecord)}</Text>
          </YStack>
          <FinishChart finishes={[...finishes].reverse()} />
          <Text variant="small" color="text-secondary">
            Each bar is a predicted range, and its dot is your finish.
          </Text>
        </SummaryCard>
      </YStack>
      <Divider between="sections" />
      <StatStrip
        stats={[
          { label: 'Inside', value: String(insideCount) },
          { label: 'Outside', value: String(scoredCount - insideCount) },
          { label: 'Not finished', value: String(didNotFinishCount) },
        ]}
      />
      <SectionHeader
        title={scoredCount > finishes.length ? `Your last ${finishes.length} finishes` : 'Your finishes'}
      />
      {finishes.map(({ race, finishSec, range }) => (
        <ListRow
          key={race.id}
          leading={<DateTile date={race.date} />}
          title={race.name}
          titleVariant="heading"
          caption={describeRangePosition(finishSec, range)}
          value={formatDuration(finishSec)}
          onPress={() => openRace(race)}
        />
      ))}
      <Divider />
      <Text variant="caption" color="text-secondary" paddingHorizontal="gutter" paddingTop="lg">
        Each finish is judged against the range you had on race day. Races you didn’t finish aren’t part of the hit
        rate.
        {unscoredCount > 0 && ` Nor is any finish without a prediction (${formatCount(unscoredCount, 'race')}).`}
      </Text>
    </>
  );
}
