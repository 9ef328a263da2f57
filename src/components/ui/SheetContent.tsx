import { Sheet } from '@tamagui/sheet';
import { type ReactElement, type ReactNode, use, useEffect, useLayoutEffect } from 'react';
import { XStack, YStack } from 'tamagui';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useScrollToFocusedInput } from '../../hooks/ui/useScrollToFocusedInput';
import { SheetControlsContext } from './BottomSheet';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISCARD_QUESTION = 'Discard your changes?';

/** Sheet.ScrollView's own handlers drag the sheet even under `disableDrag`, which would discard unsaved changes. */
const DISABLED_DRAG_HANDLERS = { onMoveShouldSetResponder: () => false, onResponderMove: () => undefined };

interface SheetContentProps {
  title: string;
  description?: string;
  /** Buttons, laid out in a row that stays above the keyboard. Give each `flex={1}`. */
  footer?: ReactNode;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedChanges?: boolean;
  /** True for ListRows, which bring their own gutter. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

export function SheetContent(props: SheetContentProps): ReactElement {
  const { title, description, footer, hasUnsavedChanges = false, isFullWidth = false, children } = props;
  const controls = use(SheetControlsContext);
  if (controls === null) throw new Error('SheetContent must be rendered inside BottomSheet');
  const { requestClose, setHasUnsavedChanges, setTitle, discardPrompt } = controls;
  const scrollProps = useScrollToFocusedInput();

  useAnnouncement(discardPrompt ? DISCARD_QUESTION : title);
  useEffect(() => setHasUnsavedChanges(hasUnsavedChanges), [hasUnsavedChanges, setHasUnsavedChanges]);
  useLayoutEffect(() => setTitle(title), [title, setTitle]);

  return (
    <>
      <YStack alignSelf="center" width={36} height={4} marginTop="sm" borderRadius="full" backgroundColor="divider" />
      <XStack paddingLeft="gutter" paddingRight="sm" alignItems="center">
        <Text variant="subtitle" role="heading" aria-level={2} flex={1}>
          {title}
        </Text>
        <IconButton icon="x" label="Close" color="text-secondary" onPress={requestClose} />
      </XStack>
      {/* Tamagui derives `accessible` from `tabIndex`, and VoiceOver cannot reach the children of an accessible view. */}
      <Sheet.ScrollView
        {...scrollProps}
        {...DISABLED_DRAG_HANDLERS}
        flexShrink={1}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        accessible={false}
      >
        {description !== undefined && (
          <Text color="text-secondary" paddingHorizontal="gutter" paddingBottom="sm">
            {description}
          </Text>
        )}
        {children && (
          <YStack paddingHorizontal={isFullWidth ? 0 : 'gutter'} paddingVertical="sm" gap={isFullWidth ? 0 : 'lg'}>
            {children}
          </YStack>
        )}
      </Sheet.ScrollView>
      {discardPrompt ? (
        <YStack paddingHorizontal="gutter" paddingVertical="md" gap="sm" borderTopWidth={1} borderColor="divider">
          <Text variant="bodyStrong" role="alert">
            {DISCARD_QUESTION}
          </Text>
          <XStack gap="md">
            <Button label="Keep editing" variant="soft" flex={1} onPress={discardPrompt.onKeepEditing} />
            <Button label="Discard" variant="danger" flex={1} onPress={discardPrompt.onDiscard} />
          </XStack>
        </YStack>
      ) : (
        footer && (
          <XStack paddingHorizontal="gutter" paddingVertical="md" gap="md">
            {footer}
          </XStack>
        )
      )}
    </>
  );
}
