import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openPaywall } from '../../actions/openPaywall';
import type { AlertUsage } from '../../api/schema.generated';
import { useToday } from '../../hooks/core/useToday';
import { getResetDate } from '../../lib/alerts/getResetDate';
import { formatShortDate } from '../../lib/dates/formatDate';
import { formatCount } from '../../lib/units/decimal';
import { Button } from '../ui/Button';
import { SummaryCard } from '../ui/Card';
import { Text } from '../ui/Text';

function AllowanceMeter({ usedCount, limit }: { usedCount: number; limit: number }): ReactElement {
  return (
    <XStack gap="xs" aria-hidden>
      {Array.from({ length: limit }, (_, index) => (
        <YStack
          key={index}
          flex={1}
          height={8}
          borderRadius="full"
          backgroundColor={index < usedCount ? 'accent' : 'divider'}
        />
      ))}
    </XStack>
  );
}

export function AlertUsageCard({ usage: { sentCount, monthlyLimit } }: { usage: AlertUsage }): ReactElement {
  const today = useToday();
  const resetDate = formatShortDate(getResetDate(today), today);
  const isLimited = monthlyLimit !== undefined;
  return (
    <SummaryCard>
      <YStack gap="xxs">
        <Text variant="overline" color="accent">
          Sent this month
        </Text>
        <XStack alignItems="baseline" justifyContent="space-between" flexWrap="wrap" columnGap="md">
          <Text variant="title">
            {isLimited ? `${Math.min(sentCount, monthlyLimit)} of ${monthlyLimit}` : formatCount(sentCount, 'race')}
          </Text>
          <Text variant="caption" color="text-secondary">
            {isLimited ? `Resets on ${resetDate}` : 'No limit with Season'}
          </Text>
        </XStack>
      </YStack>
      {isLimited && <AllowanceMeter usedCount={sentCount} limit={monthlyLimit} />}
      {isLimited && sentCount >= monthlyLimit && (
        <YStack paddingTop="xs">
          <Button label="Get unlimited alerts" onPress={() => openPaywall('alertLimit')} />
        </YStack>
      )}
    </SummaryCard>
  );
}
