import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { useToday } from '../../hooks/core/useToday';
import { useFollowListEnd } from '../../hooks/ui/useFollowListEnd';
import { buildChatRows, type ChatRow } from '../../lib/chat/chatRows';
import type { ChatMessage } from '../../lib/records';
import { space } from '../../theme/tokens';
import { ChatRowView, PendingMessage } from './ChatRowView';

function getRowType(row: ChatRow): string {
  return row.type === 'message' ? (row.message.proposedAction?.type ?? 'text') : row.type;
}

interface MessageListProps {
  messages: ChatMessage[];
  pendingText: string | undefined;
}

export function MessageList({ messages, pendingText }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const rows = buildChatRows(messages, useToday());
  // FlashList's own `scrollToEnd` is deferred, and throws if the list unmounts first.
  const { resume, handleResize, handleScroll } = useFollowListEnd(() =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  );

  const handleSend = useEffectEvent(resume);
  useEffect(() => {
    if (pendingText !== undefined) handleSend();
  }, [pendingText]);

  return (
    <View style={{ flex: 1 }} onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={({ item }) => <ChatRowView row={item} />}
        ListFooterComponent={pendingText === undefined ? null : <PendingMessage text={pendingText} />}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: space.sm }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
      />
    </View>
  );
}
