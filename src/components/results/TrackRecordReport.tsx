import type { ReactElement } from 'react';

import { useOpenRace } from '../../hooks/race/useRaceDetail';
import { useTrackRecord } from '../../hooks/results/useTrackRecord';
import { useCompletedRaces } from '../../hooks/tracking/useTrackedRaces';
import { describeRangePosition } from '../../lib/results/describeResult';
import { listRecentFinishes } from '../../lib/results/recentFinishes';
import { describeTendency, formatHitRate } from '../../lib/results/trackRecord';
import { formatCount } from '../../lib/units/decimal';
import { formatDuration } from '../../lib/units/duration';
import { DateTile } from '../tracking/DateTile';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatStrip } from '../ui/StatStrip';
import { Text } from '../ui/Text';
import { HitRateCard } from './HitRateCard';

/** The hit rate, tendency and latest finishes of an athlete with at least one scored finish. */
export function TrackRecordReport(): ReactElement {
  const trackRecord = useTrackRecord();
  const { insideCount, scoredCount, didNotFinishCount, unscoredCount } = trackRecord;
  const finishes = listRecentFinishes(useCompletedRaces());
  const isTruncated = scoredCount > finishes.length;
  const openRace = useOpenRace();
  return (
    <>
      <HitRateCard
        hitRate={formatHitRate(trackRecord)}
        caption={describeTendency(trackRecord)}
        entries={[...finishes].reverse()}
        isTruncated={isTruncated}
      />
      <Divider between="sections" />
      <StatStrip
        stats={[
          { label: 'Inside', value: String(insideCount) },
          { label: 'Outside', value: String(scoredCount - insideCount) },
          { label: 'Not finished', value: String(didNotFinishCount) },
        ]}
      />
      <SectionHeader title={isTruncated ? `Your last ${finishes.length} finishes` : 'Your finishes'} />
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
