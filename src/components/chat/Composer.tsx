import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import { XStack, YStack } from 'tamagui';

import type { ChatComposer } from '../../hooks/chat/useChatComposer';
import { useDictation } from '../../hooks/chat/useDictation';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { MAX_MESSAGE_LENGTH } from '../../lib/chat/chatRows';
import { formatCount } from '../../lib/units/decimal';
import { IconButton } from '../ui/IconButton';
import { FieldMessage } from '../ui/TextField';
import { ComposerNotice, getComposerNotice } from './ComposerNotice';
import { LiveTranscript, MessageField } from './MessageField';
import { SuggestionChips } from './SuggestionChips';

const LOW_REMAINING_CHARACTER_COUNT = 50;

/** Text beyond the limit is kept and cannot be sent, so that a long paste or dictation is never cut off unseen. */
function LengthMessage({ length }: { length: number }): ReactElement | null {
  const remainingCount = MAX_MESSAGE_LENGTH - length;
  if (remainingCount > LOW_REMAINING_CHARACTER_COUNT) return null;

  const count = formatCount(Math.abs(remainingCount), 'character');
  const error = remainingCount < 0 ? `${count} over the limit of ${MAX_MESSAGE_LENGTH}` : undefined;
  return (
    <YStack paddingHorizontal="gutter" paddingTop="xs">
      <FieldMessage error={error} hint={`${count} left`} />
    </YStack>
  );
}

export function Composer({ composer }: { composer: ChatComposer }): ReactElement {
  const { text, error, canSend } = composer;
  const inputRef = useRef<TextInput>(null);
  const dictation = useDictation(composer.changeText);
  const notice = getComposerNotice({ isOnline: useIsOnline(), sendError: error, dictationProblem: dictation.problem });
  const { isListening } = dictation;
  const hasText = text.trim() !== '';

  function changeText(newText: string): void {
    dictation.clearProblem();
    composer.changeText(newText);
  }

  function sendText(): void {
    dictation.clearProblem();
    composer.sendText();
  }

  function startMessage(prefix: string): void {
    changeText(prefix);
    inputRef.current?.focus();
  }

  return (
    <YStack paddingTop="xs" paddingBottom="md">
      {notice && <ComposerNotice notice={notice} />}
      {!notice && !hasText && !isListening && <SuggestionChips onSelect={startMessage} />}
      <LengthMessage length={text.length} />
      <XStack paddingHorizontal="gutter" paddingTop="xs" gap="md" alignItems="flex-end">
        {isListening ? (
          <>
            <LiveTranscript text={text} />
            <IconButton
              icon="square"
              label="Stop dictation"
              color="on-primary"
              fill="danger"
              onPress={dictation.stop}
            />
          </>
        ) : (
          <>
            <MessageField
              ref={inputRef}
              value={text}
              onChangeText={changeText}
              onSubmit={sendText}
              onDictate={hasText ? () => dictation.start(text) : undefined}
            />
            <IconButton
              icon={hasText ? 'arrow-up' : 'mic'}
              label={hasText ? 'Send' : 'Dictate'}
              color="on-primary"
              fill="primary"
              // While a message is pending, the second tap of a double tap on Send must not start dictation.
              isDisabled={hasText ? !canSend : composer.pendingText !== undefined}
              onPress={hasText ? sendText : () => dictation.start('')}
            />
          </>
        )}
      </XStack>
    </YStack>
  );
}
