import type { ReactElement } from 'react';

import { QueryProvider } from '../components/shell/QueryProvider';
import { RootStack } from '../components/shell/RootStack';
import { ThemedRoot } from '../components/shell/ThemedRoot';
import { WriteFailureNotice } from '../components/shell/WriteFailureNotice';
import { SheetBackdrop } from '../components/ui/SheetBackdrop';
import { ToastHost } from '../components/ui/ToastHost';
import { useAppRuntime } from '../hooks/core/useAppRuntime';
import { useServices } from '../services/ServicesContext';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  useAppRuntime(useServices());

  // Sheets render in the theme provider's portal, so the providers that they need stand outside it.
  return (
    <QueryProvider>
      <ThemedRoot>
        <SheetBackdrop>
          <WriteFailureNotice>
            <RootStack />
          </WriteFailureNotice>
        </SheetBackdrop>
        <ToastHost />
      </ThemedRoot>
    </QueryProvider>
  );
}
