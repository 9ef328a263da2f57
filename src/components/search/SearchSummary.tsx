import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Sport } from '../../api/schema.generated';
import { useFitnessSummary } from '../../hooks/fitness/useFitness';
import type { RaceSearch } from '../../hooks/search/useRaceSearch';
import type { SortOrder } from '../../lib/search/searchRows';
import { formatCount, formatDecimal } from '../../lib/units/decimal';
import { MissingNumbersCard } from '../fitness/MissingNumbersCard';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ORDER_DESCRIPTIONS: Record<SortOrder, string> = {
  fit: 'best fit for your numbers first',
  date: 'soonest first',
  travel: 'nearest first',
};

interface SearchSummaryProps {
  search: RaceSearch;
  sport: Sport;
  onCreateAlert: () => void;
}

/** Says what the rows below it are: how many, in which order, and whether they are complete and current. */
export function SearchSummary({ search, sport, onCreateAlert }: SearchSummaryProps): ReactElement {
  const { status, rows, sortOrder, isTruncated, retry } = search;
  const hasNumbers = useFitnessSummary(sport) !== undefined;

  if (rows.length === 0) return <YStack height="md" />;

  if (status === 'offline') {
    return (
      <YStack paddingHorizontal="gutter" paddingVertical="md">
        <Banner
          icon="wifi-off"
          tone="warning"
          title="Search needs a connection"
          message="These are the results of your last search."
          actions={[{ label: 'Try again', onPress: retry }]}
        />
      </YStack>
    );
  }

  const order = !hasNumbers && sortOrder === 'date' ? 'by date until you add numbers' : ORDER_DESCRIPTIONS[sortOrder];
  return (
    <YStack paddingHorizontal="gutter">
      {!hasNumbers && (
        <YStack paddingTop="md">
          <MissingNumbersCard sport={sport} />
        </YStack>
      )}
      {isTruncated && (
        <YStack paddingTop="md">
          <Banner
            icon="filter"
            message={`More races match than we can rank. These are the soonest ${formatDecimal(rows.length)}; narrow the search to see later ones.`}
          />
        </YStack>
      )}
      <XStack alignItems="center" gap="sm">
        <Text variant="caption" color="text-secondary" flex={1} paddingVertical="sm" aria-live="polite">
          {formatCount(rows.length, 'race')}, {order}
        </Text>
        {status === 'updating' && <Spinner label="Searching" />}
        <Touchable aria-label="Alert me about races like these" onPress={onCreateAlert}>
          <XStack alignItems="center" gap="xs">
            <Icon name="plus" color="accent" size={14} />
            <Text variant="captionStrong" color="accent">
              Alert
            </Text>
          </XStack>
        </Touchable>
      </XStack>
    </YStack>
  );
}
