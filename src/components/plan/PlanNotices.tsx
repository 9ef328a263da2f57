import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import type { KeyRole, SeasonSchedule } from '../../lib/plan/seasonSchedule';
import { hasCatalogChange } from '../../lib/tracking/trackedRaceView';
import { formatCount } from '../../lib/units/decimal';
import { CatalogChangeBanner } from '../race/CatalogChangeBanner';
import { Banner } from '../ui/Banner';

interface PlanNoticesProps {
  schedule: SeasonSchedule | undefined;
  onEdit: (role: KeyRole) => void;
}

/** A moved or cancelled peak or focus race, and recovery that cuts into the taper. Renders nothing otherwise. */
export function PlanNotices({ schedule, onEdit }: PlanNoticesProps): ReactElement | null {
  const changedViews = useActiveRaces().filter((view) => view.trackedRace.role !== 'none' && hasCatalogChange(view));
  const lostDayCount = schedule?.lostTaperDayCount ?? 0;
  if (changedViews.length === 0 && lostDayCount === 0) return null;

  return (
    <YStack paddingHorizontal="gutter" paddingTop="lg" gap="md">
      {changedViews.map((view) => (
        <CatalogChangeBanner key={view.race.id} view={view} />
      ))}
      {lostDayCount > 0 && (
        <Banner
          icon="alert-triangle"
          tone="warning"
          title="Recovery cuts into your taper"
          message={`Recovering from ${schedule?.focusRace?.name} takes ${formatCount(lostDayCount, 'day')} of your taper. Race it gently, or choose an earlier focus race.`}
          actions={[{ label: 'Choose another', onPress: () => onEdit('focus') }]}
        />
      )}
    </YStack>
  );
}
