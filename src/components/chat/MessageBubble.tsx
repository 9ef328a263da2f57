import type { ReactElement, ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { ChatMessageData } from '../../api/schema.generated';
import { Text } from '../ui/Text';

type Sender = ChatMessageData['role'];

/** The athlete's bubbles are solid and on the right. The sharp corner points at the sender. */
export function Bubble({ sender, children }: { sender: Sender; children: ReactNode }): ReactElement {
  const isAthlete = sender === 'user';
  return (
    <YStack
      alignSelf={isAthlete ? 'flex-end' : 'flex-start'}
      maxWidth="88%"
      paddingHorizontal={14}
      paddingVertical={10}
      borderRadius="lg"
      borderBottomRightRadius={isAthlete ? 'xs' : 'lg'}
      borderBottomLeftRadius={isAthlete ? 'lg' : 'xs'}
      backgroundColor={isAthlete ? 'primary' : 'inset'}
    >
      {children}
    </YStack>
  );
}

export function MessageBubble({ sender, text }: { sender: Sender; text: string }): ReactElement {
  return (
    <Bubble sender={sender}>
      <Text color={sender === 'user' ? 'on-primary' : 'text'}>{text}</Text>
    </Bubble>
  );
}
