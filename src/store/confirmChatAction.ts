import type { ProposedAction } from '../api/schema.generated';
import { toCalendarDate } from '../lib/dates/calendarDate';
import { getLastCompletedWeekStart } from '../lib/dates/weeks';
import { chatMessageCollection, updateChatCard } from './chatStore';
import { todayStore } from './clockStore';
import type { TrackingOutcome } from './commitTrackedRace';
import { addFitnessNumbers } from './fitnessStore';
import { raceCollection } from './raceStore';
import { dropRace, registerRace, trackRace } from './trackingActions';
import { getTrackedRaceView } from './trackingStore';

/** `outdated`: the card no longer applies. `unchanged`: it is already confirmed or declined. */
export type ConfirmationStatus = TrackingOutcome['status'] | 'outdated';

function applyRaceAction(type: ProposedAction['type'], raceId: string): TrackingOutcome['status'] {
  if (type === 'drop') return dropRace(raceId).status;

  const race = getTrackedRaceView(raceId)?.race ?? raceCollection.getState().get(raceId);
  if (race === undefined || race.isCancelled || race.date < todayStore.getState()) return 'unchanged';
  return (type === 'add' ? trackRace(race) : registerRace(race)).status;
}

function applyAction({ type, raceId, number }: ProposedAction, proposedAt: string): ConfirmationStatus {
  if (number !== undefined) {
    const weekStart = number.kind === 'weeklyKm' ? getLastCompletedWeekStart(toCalendarDate(proposedAt)) : undefined;
    addFitnessNumbers([{ ...number, weekStart }], 'chat');
    return 'done';
  }
  const status = raceId === undefined ? 'unchanged' : applyRaceAction(type, raceId);
  return status === 'unchanged' ? 'outdated' : status;
}

/** Applies the action of an open card, and marks the card as confirmed if that succeeded. */
export function confirmChatAction(messageId: string): ConfirmationStatus {
  const message = chatMessageCollection.getState().get(messageId);
  if (message?.proposedAction === undefined || message.confirmed !== undefined) return 'unchanged';

  const status = applyAction(message.proposedAction, message.at);
  if (status === 'done') updateChatCard(messageId, { confirmed: true });
  return status;
}
