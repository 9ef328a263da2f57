import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { SheetContent } from './SheetContent';

export interface ConfirmContentProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Whether the form that this replaces has unsaved changes. */
  hasUnsavedChanges?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Further detail or an error, below the message. */
  children?: ReactNode;
}

/** A question with two answers. It fills a ConfirmSheet, or replaces the form of an open sheet. */
export function ConfirmContent(props: ConfirmContentProps): ReactElement {
  const { message, confirmLabel, cancelLabel = 'Cancel', isDestructive, isBusy, onConfirm, onCancel, ...rest } = props;
  const footer = (
    <>
      <Button label={cancelLabel} variant="soft" flex={1} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        flex={1}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );

  return <SheetContent description={message} footer={footer} {...rest} />;
}
