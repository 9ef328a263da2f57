import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemedRoot } from '../components/shell/ThemedRoot';
import { ToastHost } from '../components/ui/ToastHost';

export default function RootLayout(): ReactElement {
  return (
    <ThemedRoot>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </ThemedRoot>
  );
}
