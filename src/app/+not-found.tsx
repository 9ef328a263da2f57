import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="Off course"
        message="This link doesn’t lead anywhere in Startworthy."
        action={{ label: 'Back to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
