import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SheetContent } from './SheetContent';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Further detail or an error, below the message. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { isOpen, title, message, confirmLabel, isDestructive, isBusy, onConfirm, onClose, children } = props;
  const footer = (
    <>
      <Button label="Cancel" variant="soft" flex={1} onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        flex={1}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} label={title}>
      <SheetContent title={title} description={message} footer={footer}>
        {children}
      </SheetContent>
    </BottomSheet>
  );
}
