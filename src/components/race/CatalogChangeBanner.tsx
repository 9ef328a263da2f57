import type { ReactElement } from 'react';

import { runTrackingAction } from '../../actions/runTrackingAction';
import { useToday } from '../../hooks/core/useToday';
import { useRaceActions } from '../../hooks/race/useRaceActions';
import { formatWeekdayDate } from '../../lib/dates/formatDate';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { acknowledgeDateChange, setRaceDate } from '../../store/trackingActions';
import { Banner } from '../ui/Banner';

/** Reports that the catalog has cancelled or moved an active race. Renders nothing otherwise. */
export function CatalogChangeBanner({ view }: { view: TrackedRaceView }): ReactElement | null {
  const { race, catalogRace, previousCatalogDate } = view;
  const today = useToday();
  const { drop } = useRaceActions(catalogRace);

  if (view.isActive && race.isCancelled) {
    return (
      <Banner
        icon="x-octagon"
        tone="danger"
        title="Race cancelled"
        message={`${race.name} is no longer going ahead. Ask the organiser about your entry.`}
        actions={[{ label: 'Drop this race', onPress: drop }]}
      />
    );
  }
  if (previousCatalogDate === undefined) return null;

  const newDate = formatWeekdayDate(catalogRace.date, today);
  const change = `${race.name} moved from ${formatWeekdayDate(previousCatalogDate, today)} to ${newDate}.`;
  const acknowledge = (): void => runTrackingAction(() => acknowledgeDateChange(race.id));
  const adoptNewDate = (): void =>
    runTrackingAction(() => setRaceDate(race.id, undefined), `Race date set to ${newDate}`);
  const content =
    race.date === catalogRace.date
      ? { message: change, actions: [{ label: 'Got it', onPress: acknowledge }] }
      : {
          message: `${change} You set ${formatWeekdayDate(race.date, today)} yourself.`,
          actions: [
            { label: 'Use the new date', onPress: adoptNewDate },
            { label: 'Keep mine', onPress: acknowledge },
          ],
        };
  return <Banner icon="calendar" tone="warning" title="New date" {...content} />;
}
