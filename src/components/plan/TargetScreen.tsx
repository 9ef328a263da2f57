import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import { useTier } from '../../hooks/billing/useTier';
import { getRaceTarget } from '../../lib/plan/raceTarget';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDuration } from '../../lib/units/duration';
import { MissingNumbersCard } from '../fitness/MissingNumbersCard';
import { CatalogChangeBanner } from '../race/CatalogChangeBanner';
import { BackBar } from '../ui/BackBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { LockedTarget } from './LockedTarget';
import { PacingSection } from './PacingSection';
import { TargetSheet } from './TargetSheet';
import { TargetSummary } from './TargetSummary';

/** The race-day target of an active race, or read-only of a completed one. */
export function TargetScreen({ view }: { view: TrackedRaceView }): ReactElement {
  const { race, result, isActive } = view;
  const isLocked = useTier() === 'free';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = <ScreenHeader overline={race.name} title="Race-day target" isBelowBackBar />;

  if (isLocked) {
    return (
      <Screen header={<BackBar />}>
        {heading}
        <LockedTarget view={view} />
      </Screen>
    );
  }

  const target = getRaceTarget(view);
  const editButton = (
    <Button
      label={target?.isCustom ? 'Edit target' : 'Set your own target'}
      icon="edit-2"
      onPress={() => setIsSheetOpen(true)}
    />
  );
  const outcome = result?.finishSec ? `You finished in ${formatDuration(result.finishSec)}` : 'This race is over';
  return (
    <Screen header={<BackBar />} footer={isActive && editButton}>
      {heading}
      <YStack paddingHorizontal="gutter" paddingTop="lg" gap="md">
        <CatalogChangeBanner view={view} />
        {result && <Banner icon="flag" tone="neutral" title={outcome} message="Its target can’t be changed now." />}
        {target && <TargetSummary race={race} target={target} />}
        {isActive && <MissingNumbersCard sport={race.sport} previewRace={race} />}
      </YStack>
      {target && <PacingSection view={view} target={target} />}
      <TargetSheet view={view} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
