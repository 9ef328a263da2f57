import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { RaceDetail } from '../../api/schema.generated';
import { useToday } from '../../hooks/core/useToday';
import { formatCountdown } from '../../lib/dates/formatDate';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { ReadOnlyBanner } from '../billing/ReadOnlyBanner';
import { ResultCard } from '../results/ResultCard';
import { listTrackedRaceBadges } from '../tracking/listTrackedRaceBadges';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { CatalogChangeBanner } from './CatalogChangeBanner';

/** What the athlete should know before the prediction: the race's state, a change in the catalog, the result. */
export function RaceNotices({ race, view }: { race: RaceDetail; view: TrackedRaceView | undefined }): ReactElement {
  const today = useToday();
  return (
    <YStack paddingHorizontal="gutter" gap="lg" paddingTop="lg">
      {view?.isActive && (
        <XStack alignItems="center" flexWrap="wrap" gap="xs">
          <Text variant="heading" flexGrow={1}>
            {formatCountdown(race.date, today)}
          </Text>
          {listTrackedRaceBadges(view).map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </XStack>
      )}
      {view && <ReadOnlyBanner isReadOnly={view.isReadOnly} />}
      {race.isCancelled && !view?.isActive && (
        <Banner icon="x-octagon" tone="danger" title="Race cancelled" message="This race is no longer going ahead." />
      )}
      {view && <CatalogChangeBanner view={view} />}
      {view && <ResultCard view={view} />}
      {/* Takes the stack's gap, so that there is one below the last notice and none without a notice. */}
      <YStack />
    </YStack>
  );
}
