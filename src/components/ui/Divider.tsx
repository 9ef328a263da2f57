import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

/** A full-width line: 1 point between rows, 2 between sections. */
export function Divider({ between = 'rows' }: { between?: 'rows' | 'sections' }): ReactElement {
  return <YStack height={between === 'sections' ? 2 : 1} backgroundColor="divider" />;
}
