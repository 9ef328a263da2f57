import { Sheet } from '@tamagui/sheet';
import { toast } from '@tamagui/toast';
import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useHasJustChanged } from '../../hooks/ui/useHasJustChanged';
import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { ANIMATION_DURATION_MS, space } from '../../theme/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';
import { countOpenSheet } from './SheetBackdrop';

interface SheetControls {
  /** Closes the sheet, or first asks whether to discard unsaved changes. */
  requestClose: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
  /** Reports the title of the current step. */
  setTitle: (title: string) => void;
  /** Set while the athlete is asked whether to discard. */
  discardPrompt?: { onDiscard: () => void; onKeepEditing: () => void };
}

export const SheetControlsContext = createContext<SheetControls | null>(null);

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Names the sheet for screen readers. */
  label: string;
  /**
   * A component that renders SheetContent. It mounts each time the sheet opens, so its form starts afresh.
   * On a phone it renders in a portal outside the navigator: use `router`, not the navigation hooks.
   */
  children: ReactNode;
}

export function BottomSheet({ isOpen, children, ...props }: BottomSheetProps): ReactElement | null {
  // The last content stays mounted while the sheet slides out.
  const [shown, setShown] = useState<{ children: ReactNode; isOpen: boolean; openCount: number } | null>(null);
  if (isOpen && (!shown?.isOpen || shown.children !== children)) {
    setShown({ children, isOpen, openCount: (shown?.openCount ?? 0) + (shown?.isOpen ? 0 : 1) });
  }
  if (!isOpen && shown?.isOpen) setShown({ ...shown, isOpen });

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      toast.dismiss();
      return () => Keyboard.dismiss();
    }
    const timeout = setTimeout(() => setShown(null), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  if (shown === null) return null;
  return (
    <MountedSheet key={shown.openCount} isOpen={isOpen} {...props}>
      {shown.children}
    </MountedSheet>
  );
}

function MountedSheet({ isOpen, onClose, label, children }: BottomSheetProps): ReactElement {
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [title, setTitle] = useState<string>();
  // The second tap of the double tap that opened the sheet, or its next step, can land on the overlay.
  const isNewStep = useHasJustChanged(title);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  const requestClose = (): void => (hasUnsavedChanges ? setIsAskingToDiscard(true) : onClose());
  useAndroidBack(isOpen, requestClose);
  useEffect(() => (isOpen ? countOpenSheet() : undefined), [isOpen]);

  const discardPrompt = isAskingToDiscard
    ? { onDiscard: onClose, onKeepEditing: () => setIsAskingToDiscard(false) }
    : undefined;

  return (
    <Sheet
      modal
      open={isOpen}
      onOpenChange={(isOpening: boolean) => !isOpening && onClose()}
      dismissOnOverlayPress={false}
      snapPointsMode="fit"
      dismissOnSnapToBottom
      disableDrag={hasUnsavedChanges}
      transition="quick"
      aria-label={label}
    >
      <Sheet.Overlay
        backgroundColor="scrim"
        opacity="1 enter:0 exit:0"
        transition="quick"
        onPress={isNewStep ? undefined : requestClose}
      />
      <Sheet.Container>
        <Sheet.Background
          backgroundColor="background"
          borderTopLeftRadius="lg"
          borderTopRightRadius="lg"
          borderTopWidth={1}
          borderColor="divider"
        />
        <View
          collapsable={false}
          onAccessibilityEscape={requestClose}
          style={{
            maxHeight: windowHeight - insets.top - space.lg,
            paddingBottom: Math.max(keyboardHeight, insets.bottom),
          }}
        >
          <SheetControlsContext value={{ requestClose, setHasUnsavedChanges, setTitle, discardPrompt }}>
            {children}
          </SheetControlsContext>
          <DoubleTapGuard contentKey={title} />
        </View>
      </Sheet.Container>
    </Sheet>
  );
}
