import { runTrackingAction } from '../../actions/runTrackingAction';
import type { RaceDetail } from '../../api/schema.generated';
import {
  clearGoalRace,
  dropRace,
  registerRace,
  setGoalRace,
  trackRace,
  unregisterRace,
} from '../../store/trackingActions';

export type RaceActions = Record<'track' | 'register' | 'unregister' | 'setGoal' | 'clearGoal' | 'drop', () => void>;

/** The tracking actions for `race`, each with its toast and Undo, and the Paywall at the free limit. */
export function useRaceActions(race: RaceDetail): RaceActions {
  return {
    track: () => runTrackingAction(() => trackRace(race), 'Added to your races'),
    register: () =>
      runTrackingAction(() => registerRace(race), 'Marked as registered. You still enter with the organiser'),
    unregister: () => runTrackingAction(() => unregisterRace(race.id), 'No longer marked as registered'),
    setGoal: () => runTrackingAction(() => setGoalRace(race), 'Set as your goal race'),
    clearGoal: () => runTrackingAction(() => clearGoalRace(race.id), 'No longer your goal race'),
    drop: () => runTrackingAction(() => dropRace(race.id), 'Race dropped'),
  };
}
