import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { runTrackingAction } from '../../actions/runTrackingAction';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import { findRoleView, type KeyRole } from '../../lib/plan/seasonSchedule';
import { isUpcoming } from '../../lib/tracking/trackedRaceView';
import { setRaceRole } from '../../store/trackingActions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { SheetContent } from '../ui/SheetContent';
import { RaceChoiceRow } from './RaceChoiceRow';

const ROLE_DESCRIPTIONS: Record<KeyRole, string> = {
  peak: 'The race that matters most. You build towards it, taper before it and recover after it.',
  focus: 'A second race to give a hard effort. You train through it, then take days to recover.',
};

interface RoleSheetProps {
  /** The sheet is open while this is defined. */
  role: KeyRole | undefined;
  onClose: () => void;
}

export function RoleSheet({ role, onClose }: RoleSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={role !== undefined} onClose={onClose} label="Choose a race">
      {role && <RoleChoices role={role} onClose={onClose} />}
    </BottomSheet>
  );
}

function RoleChoices({ role, onClose }: { role: KeyRole; onClose: () => void }): ReactElement {
  const views = useActiveRaces();
  // Making the peak race the focus race would leave the plan without a peak.
  const candidates = views
    .filter(isUpcoming)
    .filter(({ trackedRace }) => role === 'peak' || trackedRace.role !== 'peak');
  const currentView = findRoleView(views, role);

  function clearRole(raceId: string): void {
    onClose();
    runTrackingAction(() => setRaceRole(raceId, 'none'), `No longer your ${role} race`);
  }

  function leaveForSearch(): void {
    onClose();
    router.dismissTo('/search');
  }

  const footer = (
    <>
      {currentView && (
        <Button label={`No ${role} race`} variant="soft" flex={1} onPress={() => clearRole(currentView.race.id)} />
      )}
      <Button label="Find a race" variant="soft" flex={1} onPress={leaveForSearch} />
    </>
  );
  return (
    <SheetContent title={`Choose your ${role} race`} description={ROLE_DESCRIPTIONS[role]} footer={footer} isFullWidth>
      {candidates.length === 0 && (
        <ListRow title="No other upcoming races" caption="Track one, and it will appear here." />
      )}
      <YStack role="radiogroup" aria-label="Your upcoming races">
        {candidates.map((view) => (
          <RaceChoiceRow
            key={view.race.id}
            role="radio"
            view={view}
            isChecked={view === currentView}
            onPress={() => {
              onClose();
              runTrackingAction(() => setRaceRole(view.race.id, role), `Set as your ${role} race`);
            }}
          />
        ))}
      </YStack>
    </SheetContent>
  );
}
