import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Reports each layout to the newest `onLayout`. A late measurement would call the handler of the row's previous index,
 * and FlashList throws if the data has shrunk below that index.
 */
function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A FlashList that keeps its scroll offset when rows are added, removed or reordered. */
export function RecyclingList<Item>(props: FlashListProps<Item>): ReactElement {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} CellRendererComponent={ListCell} {...props} />;
}
