import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { formatDateParts } from '../../lib/dates/formatDate';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** The day and month at the start of a row. */
export function DateTile({ date }: { date: string }): ReactElement {
  const { day, month } = formatDateParts(date);
  return (
    <YStack minWidth={36} alignItems="center">
      <Text variant="subtitle">{day}</Text>
      <Text variant="label" color="text-secondary" marginTop={-space.xxs}>
        {month}
      </Text>
    </YStack>
  );
}
