import { formatCountdown } from '../dates/formatDate';
import { isUpcoming, type TrackedRaceView } from './trackedRaceView';

/** The race that Home leads with: the goal or, without one, the next race. `activeViews` are in date order. */
export function findFeaturedRace(activeViews: TrackedRaceView[]): TrackedRaceView | undefined {
  return (
    activeViews.find(({ trackedRace }) => trackedRace.isGoal) ??
    activeViews.find((view) => isUpcoming(view) && !view.isReadOnly)
  );
}

export function formatFeaturedRaceTitle({ race, needsResult }: TrackedRaceView, today: string): string {
  if (race.isCancelled) return 'Time for a new goal';
  return needsResult ? 'How did it go?' : formatCountdown(race.date, today);
}
