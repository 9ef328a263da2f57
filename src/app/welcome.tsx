import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Theme, YStack } from 'tamagui';

import { HillSilhouette } from '../components/account/HillSilhouette';
import { SignOutNotice } from '../components/account/SignOutNotice';
import { WelcomeExample } from '../components/account/WelcomeExample';
import { Wordmark } from '../components/account/Wordmark';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';

export default function WelcomeRoute(): ReactElement {
  const isFocused = useIsFocused();
  const footer = (
    <>
      <Button label="Sign in with email" icon="mail" onPress={() => router.navigate('/sign-in')} />
      <Text variant="caption" color="text-secondary" textAlign="center">
        Free to start. No ad tracking.
      </Text>
    </>
  );
  return (
    <Theme name="summary">
      {isFocused && <StatusBar style="light" />}
      <Screen footer={footer}>
        <YStack flexGrow={1} paddingHorizontal="gutter" paddingTop="lg" gap="lg">
          <Wordmark />
          <SignOutNotice />
          <YStack flexGrow={1} justifyContent="center" gap="gutter">
            <YStack gap="xs">
              <Text variant="title" role="heading" aria-level={1}>
                Find the race{'\n'}
                <Text variant="title" color="accent">
                  you’re ready for
                </Text>
              </Text>
              <Text color="text-secondary">Real runs and rides, ranked by your own training.</Text>
            </YStack>
            <WelcomeExample />
          </YStack>
        </YStack>
        <HillSilhouette />
      </Screen>
    </Theme>
  );
}
