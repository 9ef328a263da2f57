import { type ReactElement, useState } from 'react';

import { openPaywall } from '../../actions/openPaywall';
import { useSubscription } from '../../hooks/billing/useTier';
import { useToday } from '../../hooks/core/useToday';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import { describeSubscription, type SubscriptionState } from '../../lib/billing/describeSubscription';
import { formatCount } from '../../lib/units/decimal';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ActiveRaceSheet } from './ActiveRaceSheet';

const STATE_TILES: Record<SubscriptionState, { icon: IconName; tone: Tone }> = {
  free: { icon: 'award', tone: 'accent' },
  season: { icon: 'award', tone: 'success' },
  verifying: { icon: 'clock', tone: 'warning' },
  ended: { icon: 'award', tone: 'warning' },
};

/** Profile's subscription state, and below it the choice of active races while some are read-only. */
export function SubscriptionRow(): ReactElement {
  const { state, title, caption } = describeSubscription(useSubscription(), useToday());
  const readOnlyCount = useActiveRaces().filter((view) => view.isReadOnly).length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        caption={caption}
        leading={<IconTile {...STATE_TILES[state]} />}
        actionIcon="chevron-right"
        accessibilityLabel={`Subscription, ${title}, ${caption}`}
        onPress={() => openPaywall('upgrade')}
      />
      {readOnlyCount > 0 && (
        <ListRow
          title="Choose active races"
          caption={`${formatCount(readOnlyCount, 'race')} read-only on the free plan`}
          leading={<IconTile icon="lock" />}
          actionIcon="edit-2"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ActiveRaceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
