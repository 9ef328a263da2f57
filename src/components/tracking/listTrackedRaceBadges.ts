import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { getResultBadge } from '../results/getResultBadge';
import type { BadgeProps } from '../ui/Badge';

/** Every state of a tracked race, most important first. Empty for a dropped race. */
export function listTrackedRaceBadges(view: TrackedRaceView): BadgeProps[] {
  const { race, trackedRace, result } = view;
  if (result) return [getResultBadge(result)];
  if (!view.isActive) return [];
  if (race.isCancelled) return [{ label: 'Cancelled', tone: 'danger' }];

  const badges: BadgeProps[] = [];
  if (view.needsResult) badges.push({ label: 'Awaiting result', tone: 'warning' });
  else if (view.previousCatalogDate !== undefined) badges.push({ label: 'Date changed', tone: 'warning' });
  if (view.isReadOnly) badges.push({ label: 'Read-only', icon: 'lock' });
  if (trackedRace.isGoal) badges.push({ label: 'Goal', tone: 'accent' });
  if (trackedRace.status === 'registered' && !view.needsResult) badges.push({ label: 'Registered', tone: 'success' });
  return badges.length > 0 ? badges : [{ label: 'Tracked' }];
}
