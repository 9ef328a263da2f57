import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/usePalette';

/** Without `label` it is hidden from screen readers, as in a row whose text already says what is running. */
export function Spinner({ label }: { label?: string }): ReactElement {
  return <ActivityIndicator color={usePalette().accent} aria-label={label} aria-hidden={label === undefined} />;
}
