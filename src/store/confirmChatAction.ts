import type { ProposedAction } from '../api/schema.generated';
import { getProposedWeekStart, type ProposedNumber } from '../lib/chat/proposedNumber';
import { chatMessageCollection, reopenChatCard, updateChatCard } from './chatStore';
import { todayStore } from './clockStore';
import type { TrackingOutcome } from './commitTrackedRace';
import { addFitnessNumbers, deleteFitnessNumber } from './fitnessStore';
import { raceCollection } from './raceStore';
import { dropRace, registerRace, trackRace } from './trackingActions';
import { getTrackedRaceView } from './trackingStore';

/** `outdated`: the card no longer applies. `unchanged`: it is already confirmed or declined. */
type ConfirmationOutcome = TrackingOutcome | { status: 'outdated' };

function applyRaceAction(type: ProposedAction['type'], raceId: string): TrackingOutcome {
  if (type === 'drop') return dropRace(raceId);

  const race = getTrackedRaceView(raceId)?.race ?? raceCollection.getState().get(raceId);
  if (race === undefined || race.isCancelled || race.date < todayStore.getState()) return { status: 'unchanged' };
  return type === 'add' ? trackRace(race) : registerRace(race);
}

function applyNumberAction(number: ProposedNumber, proposedAt: string): TrackingOutcome {
  const weekStart = getProposedWeekStart(number, proposedAt);
  const addedIds = addFitnessNumbers([{ ...number, weekStart }], 'chat');

  function undo(): TrackingOutcome {
    addedIds.forEach(deleteFitnessNumber);
    return { status: 'unchanged' };
  }
  return { status: 'done', undo };
}

function applyAction({ type, raceId, number }: ProposedAction, proposedAt: string): ConfirmationOutcome {
  if (number !== undefined) return applyNumberAction(number, proposedAt);

  const outcome = raceId === undefined ? undefined : applyRaceAction(type, raceId);
  return outcome === undefined || outcome.status === 'unchanged' ? { status: 'outdated' } : outcome;
}

/** Applies the action of an open card, and marks the card as confirmed if that succeeded. Undo opens it again. */
export function confirmChatAction(messageId: string): ConfirmationOutcome {
  const message = chatMessageCollection.getState().get(messageId);
  if (message?.proposedAction === undefined || message.confirmed !== undefined) return { status: 'unchanged' };

  const outcome = applyAction(message.proposedAction, message.at);
  if (outcome.status !== 'done') return outcome;

  updateChatCard(messageId, { confirmed: true });
  return {
    status: 'done',
    undo: () => {
      const undoOutcome = outcome.undo();
      if (undoOutcome.status === 'done' || undoOutcome.status === 'unchanged') reopenChatCard(messageId);
      return undoOutcome;
    },
  };
}
