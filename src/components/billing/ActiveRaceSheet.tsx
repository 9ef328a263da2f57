import { type ReactElement, useState } from 'react';

import { showSuccess } from '../../actions/feedback';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import { FREE_TRACKED_RACE_LIMIT } from '../../lib/tracking/trackingLimit';
import { keepActiveRaces } from '../../store/trackingActions';
import { RaceChoiceRow } from '../plan/RaceChoiceRow';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SheetContent } from '../ui/SheetContent';

const TITLE = `Choose ${FREE_TRACKED_RACE_LIMIT} active races`;

export function ActiveRaceSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} label={TITLE}>
      <ActiveRaceForm onClose={onClose} />
    </BottomSheet>
  );
}

function getSaveLabel(missingCount: number): string {
  if (missingCount === 0) return 'Keep these active';
  return missingCount > 0 ? `Choose ${missingCount} more` : `Untick ${-missingCount} to continue`;
}

function ActiveRaceForm({ onClose }: { onClose: () => void }): ReactElement {
  const views = useActiveRaces();
  const [checkedIds, setCheckedIds] = useState(views.filter((view) => !view.isReadOnly).map(({ race }) => race.id));
  // Sync can remove a checked race while the sheet is open.
  const keptIds = checkedIds.filter((raceId) => views.some(({ race }) => race.id === raceId));
  const missingCount = FREE_TRACKED_RACE_LIMIT - keptIds.length;

  function toggleRace(raceId: string): void {
    setCheckedIds(keptIds.includes(raceId) ? keptIds.filter((id) => id !== raceId) : [...keptIds, raceId]);
  }

  function saveChoice(): void {
    keepActiveRaces(keptIds);
    onClose();
    showSuccess('Active races saved. Change them any time in Profile');
  }

  return (
    <SheetContent
      title={TITLE}
      description="The others become read-only. You can still drop them, log their results and export them."
      footer={
        <Button label={getSaveLabel(missingCount)} flex={1} isDisabled={missingCount !== 0} onPress={saveChoice} />
      }
      isFullWidth
    >
      {views.map((view) => (
        <RaceChoiceRow
          key={view.race.id}
          role="checkbox"
          view={view}
          isChecked={keptIds.includes(view.race.id)}
          onPress={() => toggleRace(view.race.id)}
        />
      ))}
    </SheetContent>
  );
}
