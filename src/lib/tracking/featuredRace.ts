import { formatCountdown } from '../dates/formatDate';
import type { TrackedRaceView } from './trackedRaceView';

/** The race that Home leads with: the goal or, without one, the next race. `activeViews` are in date order. */
export function findFeaturedRace(activeViews: TrackedRaceView[], today: string): TrackedRaceView | undefined {
  return (
    activeViews.find(({ trackedRace }) => trackedRace.isGoal) ??
    activeViews.find(({ race, isReadOnly }) => race.date >= today && !race.isCancelled && !isReadOnly)
  );
}

export function formatFeaturedRaceTitle({ race, needsResult }: TrackedRaceView, today: string): string {
  if (race.isCancelled) return 'Time for a new goal';
  return needsResult ? 'How did it go?' : formatCountdown(race.date, today);
}
