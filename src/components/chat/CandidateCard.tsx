import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { useChatRace } from '../../hooks/chat/useChatRace';
import type { RaceActionType } from '../../lib/chat/outdatedReason';
import type { ChatMessage } from '../../lib/records';
import { updateChatCard } from '../../store/chatStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ChatRaceSummary } from './ChatRaceSummary';
import { SettledCard } from './SettledCard';
import { RACE_ACTION_WORDING } from './cardWording';

function CandidateRow({ raceId, onPick }: { raceId: string; onPick: () => void }): ReactElement | null {
  const race = useChatRace(raceId);
  if (race === undefined) return null;
  return (
    <YStack paddingHorizontal="lg" paddingVertical="md" borderBottomWidth={1} borderColor="divider">
      <ChatRaceSummary race={race} actionLabel="Pick" onPress={onPick} />
    </YStack>
  );
}

/** The races that an ambiguous message could mean. Picking one turns this into its action card. */
export function CandidateCard({ message, type }: { message: ChatMessage; type: RaceActionType }): ReactElement {
  if (message.confirmed === false) {
    return <SettledCard outcome="declined" title="None of those" status="Try again with more of the race’s name" />;
  }
  return (
    <Card padding={0} gap={0}>
      <YStack padding="lg" paddingBottom="md" gap="xs" borderBottomWidth={1} borderColor="divider">
        <Text variant="overline" color={type === 'drop' ? 'danger' : 'accent'} role="heading" aria-level={2}>
          {RACE_ACTION_WORDING[type].candidateQuestion}
        </Text>
        <Text variant="caption" color="text-secondary">
          {message.text}
        </Text>
      </YStack>
      {message.candidateRaceIds?.map((raceId) => (
        <CandidateRow
          key={raceId}
          raceId={raceId}
          onPick={() => updateChatCard(message.id, { proposedAction: { type, raceId } })}
        />
      ))}
      <Button label="None of these" variant="ghost" onPress={() => updateChatCard(message.id, { confirmed: false })} />
    </Card>
  );
}
