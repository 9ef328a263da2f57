import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/schema.generated';
import { useRaceActions } from '../../hooks/race/useRaceActions';
import { useTrackedRace } from '../../hooks/tracking/useTrackedRaces';
import { isOpenToTracking } from '../../lib/tracking/trackedRaceView';
import { TargetRow } from '../plan/TargetRow';
import { BackBar } from '../ui/BackBar';
import { Screen } from '../ui/Screen';
import { CourseSection } from './CourseSection';
import { EntrySection } from './EntrySection';
import { PredictionSection } from './PredictionSection';
import { RaceFooter } from './RaceFooter';
import { RaceHeader } from './RaceHeader';
import { RaceMenu } from './RaceMenu';
import { RaceNotices } from './RaceNotices';
import { SimilarRaceAlertButton } from './SimilarRaceAlertButton';

export function RaceDetailScreen({ catalogRace }: { catalogRace: RaceDetail }): ReactElement {
  const view = useTrackedRace(catalogRace.id);
  const actions = useRaceActions(catalogRace);
  const race = view?.race ?? catalogRace;
  const activeRace = view?.isActive ? view.trackedRace : undefined;
  const isOpenToChanges = isOpenToTracking(race, view);
  const isUnscored = view?.result !== undefined && view.prediction === undefined;
  const canRegister = isOpenToChanges && activeRace?.status !== 'registered';

  const barActions = (
    <>
      <SimilarRaceAlertButton race={race} />
      <RaceMenu race={race} view={view} actions={actions} canRegister={canRegister} />
    </>
  );
  return (
    <Screen
      header={<BackBar actions={barActions} />}
      footer={isOpenToChanges && <RaceFooter trackedRace={activeRace} actions={actions} />}
    >
      <RaceHeader race={view?.result ? { ...race, isEstimated: false } : race} />
      <RaceNotices race={race} view={view} />
      {!isUnscored && <PredictionSection race={race} />}
      {view && <TargetRow view={view} />}
      <CourseSection race={race} />
      {!race.isCancelled && !view?.result && (
        <EntrySection race={race} onRegister={canRegister ? actions.register : undefined} />
      )}
    </Screen>
  );
}
