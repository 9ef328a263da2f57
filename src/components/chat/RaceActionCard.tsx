import type { ReactElement } from 'react';

import { useChatRace } from '../../hooks/chat/useChatRace';
import { useToday } from '../../hooks/core/useToday';
import { useOpenRace } from '../../hooks/race/useRaceDetail';
import { useTrackedRace } from '../../hooks/tracking/useTrackedRaces';
import { getOutdatedReason, type RaceActionType } from '../../lib/chat/outdatedReason';
import type { ChatMessage, TrackedRace } from '../../lib/records';
import { updateChatCard } from '../../store/chatStore';
import { ChatRaceSummary } from './ChatRaceSummary';
import { MessageBubble } from './MessageBubble';
import { ProposalCard } from './ProposalCard';
import { SettledCard } from './SettledCard';
import { RACE_ACTION_WORDING } from './cardWording';

interface RaceActionCardProps {
  message: ChatMessage;
  type: RaceActionType;
  raceId: string;
}

function getNote(type: RaceActionType, trackedRace: TrackedRace | undefined): string | undefined {
  if (type === 'register') return 'This records your entry; you still sign up with the organiser.';
  if (type === 'add' || trackedRace === undefined) return undefined;
  if (trackedRace.isGoal) return 'This is your goal race.';
  if (trackedRace.role !== 'none') return `This is your ${trackedRace.role} race.`;
  return trackedRace.status === 'registered' ? 'This won’t cancel your entry with the organiser.' : undefined;
}

export function RaceActionCard({ message, type, raceId }: RaceActionCardProps): ReactElement {
  const race = useChatRace(raceId);
  const view = useTrackedRace(raceId);
  const today = useToday();
  const openRace = useOpenRace();
  if (race === undefined) return <MessageBubble sender="assistant" text={message.text} />;

  const wording = RACE_ACTION_WORDING[type];
  const settledProps = { title: race.name, link: { open: () => openRace(race), settledAt: message.updatedAt } };
  if (message.confirmed) return <SettledCard {...settledProps} outcome="confirmed" status={wording.confirmedStatus} />;
  if (message.confirmed === false) {
    return <SettledCard {...settledProps} outcome="declined" status={wording.declinedStatus} />;
  }
  const outdatedReason = getOutdatedReason(type, race, view, today);
  if (outdatedReason) return <SettledCard {...settledProps} outcome="outdated" status={outdatedReason} />;

  const wasPicked = message.candidateRaceIds !== undefined;
  return (
    <ProposalCard
      messageId={message.id}
      question={wording.question}
      isDestructive={type === 'drop'}
      note={getNote(type, view?.trackedRace)}
      declineLabel={wasPicked ? 'Go back' : wording.declineLabel}
      onDecline={wasPicked ? () => updateChatCard(message.id, { proposedAction: { type } }) : undefined}
      successMessage={wording.confirmedStatus}
    >
      <ChatRaceSummary race={race} actionLabel="Open" onPress={() => openRace(race)} />
    </ProposalCard>
  );
}
