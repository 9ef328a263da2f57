import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useToday } from '../../hooks/core/useToday';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import { formatShortDate } from '../../lib/dates/formatDate';
import type { LocalDispute } from '../../store/disputeStore';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { DisputedValues } from './DisputedValues';
import { STATUS_BADGES } from './disputeStatuses';

const NEXT_STEPS = {
  queued: 'Saved on this phone. It sends as soon as we can connect.',
  open: 'We’re looking into it. Our reply will appear here.',
};

export function DisputeItem({ dispute }: { dispute: LocalDispute }): ReactElement {
  const { targetType, targetLabel, values, note, status, reply, createdAt, resolvedAt } = dispute;
  const today = useToday();
  const formatDay = (timestamp: string): string => formatShortDate(toCalendarDate(timestamp), today);
  return (
    <>
      <YStack padding="gutter" gap="md">
        <YStack gap="xs">
          <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" gap="xs">
            <Text variant="label" color="text-secondary">
              {targetType} · {formatDay(createdAt)}
            </Text>
            <Badge {...STATUS_BADGES[status]} />
          </XStack>
          <Text variant="subtitle" role="heading" aria-level={2}>
            {targetLabel}
          </Text>
          <Text>{note}</Text>
        </YStack>
        {status === 'resolved' ? (
          <YStack padding="md" gap="xs" borderRadius="md" backgroundColor="success-tint">
            <Text variant="overline" color="success">
              Our reply{resolvedAt && ` · ${formatDay(resolvedAt)}`}
            </Text>
            <Text>{reply}</Text>
          </YStack>
        ) : (
          <Text variant="caption" color="text-secondary">
            {NEXT_STEPS[status]}
          </Text>
        )}
        <DisputedValues values={values} />
      </YStack>
      <Divider between="sections" />
    </>
  );
}
