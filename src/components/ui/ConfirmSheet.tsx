import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { ConfirmContent, type ConfirmContentProps } from './ConfirmContent';

interface ConfirmSheetProps extends Omit<ConfirmContentProps, 'onCancel'> {
  isOpen: boolean;
  onClose: () => void;
}

export function ConfirmSheet({ isOpen, onClose, ...props }: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} label={props.title}>
      <ConfirmContent {...props} onCancel={onClose} />
    </BottomSheet>
  );
}
