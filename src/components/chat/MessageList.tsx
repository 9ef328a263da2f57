import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { useToday } from '../../hooks/useToday';
import { buildChatRows, type ChatRow } from '../../lib/chat/chatRows';
import type { ChatMessage } from '../../lib/records';
import { space } from '../../theme/tokens';
import { ChatRowView } from './ChatRowView';

/** Opens at the newest message and follows the end, unless the athlete has scrolled up by a fifth of the list. */
const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

function getRowType(row: ChatRow): string {
  return row.type === 'message' ? (row.message.proposedAction?.type ?? 'text') : row.type;
}

interface MessageListProps {
  messages: ChatMessage[];
  pendingText: string | undefined;
}

export function MessageList({ messages, pendingText }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const rows = buildChatRows(messages, pendingText, useToday());

  useEffect(() => {
    if (pendingText !== undefined) listRef.current?.scrollToEnd({ animated: false });
  }, [pendingText]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={getRowType}
      renderItem={({ item }) => <ChatRowView row={item} />}
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      contentContainerStyle={{ paddingBottom: space.sm }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}
