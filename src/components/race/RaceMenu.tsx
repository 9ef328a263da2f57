import { type ReactElement, useState } from 'react';

import type { RaceDetail } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useToday } from '../../hooks/core/useToday';
import type { RaceActions } from '../../hooks/race/useRaceActions';
import { useRacePrediction } from '../../hooks/race/useRacePrediction';
import { buildPredictionSubject, buildRaceSubject, type DisputeSubject } from '../../lib/disputes/raceSubjects';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { DisputeSheet } from '../disputes/DisputeSheet';
import { BottomSheet } from '../ui/BottomSheet';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SheetContent } from '../ui/SheetContent';
import { RaceDateSheet } from './RaceDateSheet';

interface MenuItem {
  title: string;
  icon: IconName;
  isOffered: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface RaceMenuProps {
  race: RaceDetail;
  view: TrackedRaceView | undefined;
  actions: RaceActions;
  canRegister: boolean;
}

/** The "more" button of Race detail, with the sheets that it leads to. */
export function RaceMenu({ race, view, actions, canRegister }: RaceMenuProps): ReactElement {
  const { prediction, fitness } = useRacePrediction(race);
  const unitSystem = useUnitSystem();
  const today = useToday();
  const [openSheetName, setOpenSheetName] = useState<'menu' | 'date'>();
  const [disputeSubject, setDisputeSubject] = useState<DisputeSubject>();
  const closeSheet = (): void => setOpenSheetName(undefined);
  const activeRace = view?.isActive ? view.trackedRace : undefined;
  const isEditable = view !== undefined && !view.isReadOnly && view.trackedRace.status !== 'dropped';
  const predictionSubject = prediction && fitness && buildPredictionSubject({ race, fitness, prediction, unitSystem });

  const items: MenuItem[] = [
    { title: 'Register', icon: 'check-circle', isOffered: canRegister, onPress: actions.register },
    {
      title: 'I’m no longer registered',
      icon: 'x-circle',
      isOffered: isEditable && activeRace?.status === 'registered',
      onPress: actions.unregister,
    },
    {
      title: 'Remove as goal',
      icon: 'target',
      isOffered: isEditable && activeRace?.isGoal === true,
      onPress: actions.clearGoal,
    },
    { title: 'Correct the date', icon: 'calendar', isOffered: isEditable, onPress: () => setOpenSheetName('date') },
    {
      title: 'Dispute the prediction',
      icon: 'help-circle',
      isOffered: predictionSubject !== undefined,
      onPress: () => setDisputeSubject(predictionSubject),
    },
    {
      title: 'Dispute the race details',
      icon: 'flag',
      isOffered: true,
      onPress: () => setDisputeSubject(buildRaceSubject(view?.catalogRace ?? race, unitSystem, today)),
    },
    { title: 'Drop', icon: 'trash-2', isOffered: activeRace !== undefined, isDestructive: true, onPress: actions.drop },
  ];

  return (
    <>
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setOpenSheetName('menu')} />
      <BottomSheet label="More actions" isOpen={openSheetName === 'menu'} onClose={closeSheet}>
        <SheetContent title="This race" isFullWidth>
          {items
            .filter((item) => item.isOffered)
            .map(({ title, icon, isDestructive, onPress }) => (
              <ListRow
                key={title}
                title={title}
                titleColor={isDestructive ? 'danger' : undefined}
                leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
                onPress={() => {
                  closeSheet();
                  onPress();
                }}
              />
            ))}
        </SheetContent>
      </BottomSheet>
      {view && <RaceDateSheet view={view} isOpen={openSheetName === 'date'} onClose={closeSheet} />}
      <DisputeSheet subject={disputeSubject} onClose={() => setDisputeSubject(undefined)} />
    </>
  );
}
