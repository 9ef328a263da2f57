import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { openLink } from '../../actions/openLink';
import type { RaceDetail } from '../../api/schema.generated';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface EntrySectionProps {
  race: RaceDetail;
  /** Undefined when the athlete is registered, or can no longer be. */
  onRegister: (() => void) | undefined;
}

export function EntrySection({ race, onRegister }: EntrySectionProps): ReactElement {
  const { websiteUrl } = race;
  return (
    <>
      <Divider between="sections" />
      <SectionHeader title="Entry">
        {race.registrationUrlOpen ? (
          <Badge label="Entries open" tone="success" />
        ) : (
          <Badge label="Check entries with the organiser" />
        )}
      </SectionHeader>
      <YStack paddingHorizontal="gutter" paddingBottom="md">
        <Text variant="caption" color="text-secondary">
          You enter with the organiser. Register only records your entry here: it doesn’t enter the race for you.
        </Text>
      </YStack>
      {websiteUrl !== undefined && (
        <ListRow
          title="Organiser’s site"
          caption={new URL(websiteUrl).hostname}
          actionIcon="external-link"
          onPress={() => openLink(websiteUrl)}
        />
      )}
      {onRegister && (
        <ListRow
          title="I’ve entered"
          caption="Mark this race as registered"
          actionIcon="check-circle"
          onPress={onRegister}
        />
      )}
    </>
  );
}
