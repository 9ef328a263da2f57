import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { ChatRow } from '../../lib/chat/chatRows';
import type { ChatMessage } from '../../lib/records';
import { Text } from '../ui/Text';
import { CandidateCard } from './CandidateCard';
import { Bubble, MessageBubble } from './MessageBubble';
import { NumberActionCard } from './NumberActionCard';
import { PulsingDots } from './PulsingDots';
import { RaceActionCard } from './RaceActionCard';

function Message({ message }: { message: ChatMessage }): ReactElement {
  const { type, raceId, number } = message.proposedAction ?? {};
  if (number !== undefined) return <NumberActionCard message={message} number={number} />;
  if (type === undefined || type === 'setNumber') return <MessageBubble sender={message.role} text={message.text} />;
  if (raceId === undefined) return <CandidateCard message={message} type={type} />;
  return <RaceActionCard message={message} type={type} raceId={raceId} />;
}

export function ChatRowView({ row }: { row: ChatRow }): ReactElement {
  return (
    <YStack paddingHorizontal="gutter" paddingTop="md">
      {row.type === 'day' && (
        <Text variant="label" color="text-secondary" textAlign="center" paddingTop="xs">
          {row.label}
        </Text>
      )}
      {row.type === 'message' && <Message message={row.message} />}
    </YStack>
  );
}

/** A message that the server has not answered yet. */
export function PendingMessage({ text }: { text: string }): ReactElement {
  return (
    <YStack paddingHorizontal="gutter" paddingTop="md" gap="md">
      <MessageBubble sender="user" text={text} />
      <Bubble sender="assistant">
        <PulsingDots label="Waiting for a reply" color="text-secondary" />
      </Bubble>
    </YStack>
  );
}
