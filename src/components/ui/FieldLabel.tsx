import type { ReactElement } from 'react';

import { Text } from './Text';

/** The label above a control. Screen readers skip it, because the control has its own name. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="captionStrong" aria-hidden>
      {children}
    </Text>
  );
}
