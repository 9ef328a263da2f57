import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { ChatIntro } from '../../components/chat/ChatIntro';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useChatComposer } from '../../hooks/chat/useChatComposer';
import { useStoreValue } from '../../hooks/core/useStoreValue';
import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { chatMessageListStore } from '../../store/chatStore';

export default function ChatRoute(): ReactElement {
  const messages = useStoreValue(chatMessageListStore);
  const composer = useChatComposer();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isEmpty = messages.length === 0 && composer.pendingText === undefined;
  return (
    <Screen isTab isScrollable={false} header={!isKeyboardOpen && <ScreenHeader overline="Chat" title="Just say it" />}>
      <YStack flex={1}>
        {isEmpty ? (
          <ChatIntro onSendExample={composer.sendExample} />
        ) : (
          <MessageList messages={messages} pendingText={composer.pendingText} />
        )}
      </YStack>
      <Composer composer={composer} />
    </Screen>
  );
}
