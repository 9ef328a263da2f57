import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ThemedRoot } from './ThemedRoot';

/** Replaces the whole app when rendering throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.recordError(error, 'render');
  }, [crashReporter, error]);

  return (
    <ThemedRoot>
      <Screen>
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title="Something went wrong"
          message="Your numbers and races are safe. Try again to carry on where you left off."
          action={{ label: 'Try again', onPress: retry }}
        />
      </Screen>
    </ThemedRoot>
  );
}
