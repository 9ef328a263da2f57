import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { DoubleTapGuard } from './DoubleTapGuard';

const useOpenSheetCount = create(() => 0);

/** Returns the function to call when the sheet closes. */
export function countOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Hides the screens from screen readers while a sheet covers them. */
export function SheetBackdrop({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
      {children}
      <DoubleTapGuard contentKey={isCovered} />
    </View>
  );
}
