import type { RaceActionType } from '../../lib/chat/outdatedReason';

interface RaceActionWording {
  question: string;
  candidateQuestion: string;
  declineLabel: string;
  confirmedStatus: string;
  declinedStatus: string;
}

export const CONFIRMATION_NOTE = 'Nothing changes until you confirm.';

export const RACE_ACTION_WORDING: Record<RaceActionType, RaceActionWording> = {
  add: {
    question: 'Add this race?',
    candidateQuestion: 'Add which race?',
    declineLabel: 'Not now',
    confirmedStatus: 'Added to your races',
    declinedStatus: 'Not added',
  },
  register: {
    question: 'Mark as registered?',
    candidateQuestion: 'Registered for which?',
    declineLabel: 'Not now',
    confirmedStatus: 'Marked as registered',
    declinedStatus: 'Not marked as registered',
  },
  drop: {
    question: 'Drop this race?',
    candidateQuestion: 'Drop which race?',
    declineLabel: 'Keep it',
    confirmedStatus: 'Dropped from your races',
    declinedStatus: 'Kept on your list',
  },
};
