import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasJustChanged } from '../../hooks/ui/useHasJustChanged';

/** Covers its parent briefly after `contentKey` changes, so that a double tap does not also press the new content. */
export function DoubleTapGuard({ contentKey }: { contentKey: unknown }): ReactElement | null {
  return useHasJustChanged(contentKey) ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
