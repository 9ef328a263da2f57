import type { ReactElement, ReactNode } from 'react';
import { XStack } from 'tamagui';

import { goBack } from '../../actions/navigation';
import { IconButton } from './IconButton';

interface BackBarProps {
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
  onBack?: () => void;
}

/** The `header` of a pushed Screen. Its ScreenHeader scrolls with the content. */
export function BackBar({ actions, onBack = goBack }: BackBarProps): ReactElement {
  return (
    <XStack paddingHorizontal="sm" paddingVertical="xs" justifyContent="space-between">
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <XStack>{actions}</XStack>
    </XStack>
  );
}
