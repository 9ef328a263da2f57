import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { getResultBadge } from '../results/getResultBadge';
import type { BadgeProps } from '../ui/Badge';

/** Every state of a tracked race, most important first. Empty for a dropped race. */
export function listTrackedRaceBadges(view: TrackedRaceView): BadgeProps[] {
  const { race, trackedRace, result } = view;
  if (result) return [getResultBadge(result)];
  if (!view.isActive) return [];

  const badges: BadgeProps[] = [];
  if (race.isCancelled) badges.push({ label: 'Cancelled', tone: 'danger' });
  else if (view.previousCatalogDate !== undefined) badges.push({ label: 'Date changed', tone: 'warning' });
  if (view.isReadOnly) badges.push({ label: 'Read-only', icon: 'lock' });
  if (trackedRace.isGoal) badges.push({ label: 'Goal', tone: 'accent' });
  badges.push(trackedRace.status === 'registered' ? { label: 'Registered', tone: 'success' } : { label: 'Tracked' });
  return badges;
}
