import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { useSessionStatus } from '../hooks/account/useSession';
import type { SessionStatus } from '../store/sessionStatus';

const START_ROUTES: Partial<Record<SessionStatus, Href>> = { signedOut: '/welcome', onboarding: '/onboarding' };

export default function NotFoundRoute(): ReactElement {
  // Navigation to a route that the session does not allow is ignored.
  const startRoute = START_ROUTES[useSessionStatus()] ?? '/';
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="Off course"
        message="This link doesn’t lead anywhere in Startworthy."
        action={{ label: 'Back to the start', onPress: () => router.dismissTo(startRoute) }}
      />
    </Screen>
  );
}
