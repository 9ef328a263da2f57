import type { ProposedAction, Race } from '../../api/schema.generated';
import type { TrackedRaceView } from '../tracking/trackedRaceView';

export type RaceActionType = Exclude<ProposedAction['type'], 'setNumber'>;

/** Why the action no longer applies, or undefined while it does. `race` has the athlete's date correction applied. */
export function getOutdatedReason(
  type: RaceActionType,
  race: Pick<Race, 'date' | 'isCancelled'>,
  view: Pick<TrackedRaceView, 'isActive' | 'trackedRace' | 'result'> | undefined,
  today: string,
): string | undefined {
  if (view?.result) return 'You’ve logged a result for this race';
  if (type === 'drop') return view?.isActive ? undefined : 'No longer on your list';
  if (race.isCancelled) return 'This race has been cancelled';
  if (race.date < today) return 'This race has already taken place';
  if (type === 'add') return view?.isActive ? 'Already on your list' : undefined;
  return view?.trackedRace.status === 'registered' ? 'Already marked as registered' : undefined;
}
