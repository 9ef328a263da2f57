import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/usePalette';

/** The `trailing` element of a ListRow whose action is running. */
export function RowSpinner(): ReactElement {
  return <ActivityIndicator color={usePalette().accent} aria-hidden />;
}
