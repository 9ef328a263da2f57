import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useTier } from '../../hooks/billing/useTier';
import { useTrackRecord } from '../../hooks/results/useTrackRecord';
import { formatHitRate, type TrackRecord } from '../../lib/results/trackRecord';
import { Badge } from '../ui/Badge';
import { SummaryCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface HeaderText {
  title: string;
  caption: string;
}

const LOCKED_TEXT: HeaderText = {
  title: 'See your hit rate',
  caption: 'How often you finish inside your predicted range',
};

function getHeaderText(trackRecord: TrackRecord): HeaderText {
  const hitRate = formatHitRate(trackRecord);
  const { didNotFinishCount } = trackRecord;
  const caption = hitRate ? 'Finishes inside your range' : 'It starts with your first predicted finish';
  return {
    title: hitRate ?? 'No hit rate yet',
    caption: didNotFinishCount > 0 ? `${caption} · ${didNotFinishCount} not finished` : caption,
  };
}

/** The hit rate above the completed races. It opens the track record, or its preview on the free tier. */
export function TrackRecordHeader(): ReactElement {
  const isLocked = useTier() === 'free';
  const trackRecord = useTrackRecord();
  const { title, caption } = isLocked ? LOCKED_TEXT : getHeaderText(trackRecord);
  return (
    <YStack paddingHorizontal="gutter" paddingBottom="lg">
      <Touchable
        aria-label={`Track record${isLocked ? ', locked' : ''}, ${title}, ${caption}`}
        onPress={() => router.navigate('/track-record')}
      >
        <SummaryCard flexDirection="row" alignItems="center">
          <YStack flex={1} gap="xxs">
            <XStack alignItems="center" flexWrap="wrap" columnGap="sm">
              <Text variant="overline" color="accent">
                Track record
              </Text>
              {isLocked && <Badge label="Season" icon="lock" />}
            </XStack>
            <Text variant={isLocked || trackRecord.scoredCount === 0 ? 'numeral' : 'title'}>{title}</Text>
            <Text variant="caption" color="text-secondary">
              {caption}
            </Text>
          </YStack>
          <Icon name="chevron-right" color="text-secondary" />
        </SummaryCard>
      </Touchable>
    </YStack>
  );
}
