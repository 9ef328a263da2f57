import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AthleteSettings } from '../components/account/AthleteSettings';
import { SignOutRow } from '../components/account/SignOutRow';
import { BackBar } from '../components/ui/BackBar';
import { Divider } from '../components/ui/Divider';
import { IconTile } from '../components/ui/IconTile';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionHeader } from '../components/ui/SectionHeader';
import { Text } from '../components/ui/Text';
import { useSession } from '../hooks/account/useSession';

export default function SettingsRoute(): ReactElement {
  const email = useSession()?.email;
  return (
    <Screen header={<BackBar />}>
      <ScreenHeader overline="Profile" title="Settings" isBelowBackBar />
      <AthleteSettings />
      <Divider between="sections" />
      <SectionHeader title="Account" />
      <ListRow title="Signed in as" caption={email} leading={<IconTile icon="user" />} />
      <ListRow
        title="Credits and privacy"
        leading={<IconTile icon="info" />}
        actionIcon="chevron-right"
        onPress={() => router.navigate('/credits')}
      />
      <SignOutRow />
      <Divider />
      <Text variant="caption" color="text-secondary" textAlign="center" paddingTop="lg">
        Startworthy {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
