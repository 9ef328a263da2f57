import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { SummaryCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { FinishChart, type FinishChartEntry } from './FinishChart';

interface HitRateCardProps {
  hitRate: string | undefined;
  caption: string | undefined;
  /** Oldest first. */
  entries: FinishChartEntry[];
  /** Whether the hit rate counts earlier finishes than `entries`. */
  isTruncated?: boolean;
}

export function HitRateCard({ hitRate, caption, entries, isTruncated }: HitRateCardProps): ReactElement {
  return (
    <SummaryCard marginHorizontal="gutter" marginVertical="lg">
      <YStack gap="xxs">
        <Text variant="overline" color="accent">
          Finishes inside your range
        </Text>
        <Text variant="title">{hitRate}</Text>
        <Text color="text-secondary">{caption}</Text>
      </YStack>
      <FinishChart entries={entries} />
      <Text variant="small" color="text-secondary">
        Each bar is a predicted range, and its dot is your finish.
        {isTruncated && ` The chart shows your last ${entries.length} finishes, and the hit rate counts them all.`}
      </Text>
    </SummaryCard>
  );
}
