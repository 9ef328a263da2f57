import type { ReactElement, ReactNode } from 'react';
import { XStack } from 'tamagui';

import { confirmChatCard } from '../../actions/confirmChatCard';
import { updateChatCard } from '../../store/chatStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CONFIRMATION_NOTE } from './cardWording';

interface ProposalCardProps {
  messageId: string;
  question: string;
  isDestructive?: boolean;
  /** What the athlete should know before confirming. */
  note?: string;
  declineLabel: string;
  successMessage: string;
  /** Replaces declining the card. */
  onDecline?: () => void;
  children: ReactNode;
}

export function ProposalCard(props: ProposalCardProps): ReactElement {
  const { messageId, question, isDestructive = false, note, declineLabel, successMessage, children } = props;
  const decline = props.onDecline ?? (() => updateChatCard(messageId, { confirmed: false }));
  return (
    <Card gap="sm">
      <Text variant="overline" color={isDestructive ? 'danger' : 'accent'} role="heading" aria-level={2}>
        {question}
      </Text>
      {children}
      <Text variant="caption" color="text-secondary">
        {note === undefined ? CONFIRMATION_NOTE : `${note} ${CONFIRMATION_NOTE}`}
      </Text>
      <XStack gap="md" paddingTop="xs">
        <Button label={declineLabel} variant="soft" flex={1} onPress={decline} />
        <Button label="Confirm" flex={1} onPress={() => confirmChatCard(messageId, successMessage)} />
      </XStack>
    </Card>
  );
}
