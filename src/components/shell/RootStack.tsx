import { Stack, useSegments } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useSessionStatus } from '../../hooks/account/useSession';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { RestoringScreen } from './RestoringScreen';
import { StorageErrorScreen } from './StorageErrorScreen';

const SIGN_IN_ROUTES = ['welcome', 'sign-in', 'verify'];
const ATHLETE_ROUTES = [
  '(tabs)',
  'race/[raceId]',
  'number/[kind]',
  'plan',
  'target/[raceId]',
  'track-record',
  'alerts',
  'disputes',
  'settings',
  'credits',
  'paywall',
];

function renderScreen(name: string): ReactElement {
  return <Stack.Screen key={name} name={name} />;
}

/** Offers the routes that the session allows. When it changes, the first of those opens. */
export function RootStack(): ReactElement | null {
  const status = useSessionStatus();

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'restoring') return <RestoringScreen />;
  if (status === 'storageError') return <StorageErrorScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'ready'}>{ATHLETE_ROUTES.map(renderScreen)}</Stack.Protected>
        <Stack.Protected guard={status === 'onboarding'}>{renderScreen('onboarding')}</Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>{SIGN_IN_ROUTES.map(renderScreen)}</Stack.Protected>
      </Stack>
      <ScreenTapGuard />
    </>
  );
}

/** The tabs share their first segment, so switching between them is never delayed. */
function ScreenTapGuard(): ReactElement {
  const [screenName] = useSegments();
  return <DoubleTapGuard contentKey={screenName} />;
}
