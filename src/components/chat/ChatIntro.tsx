import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { XStack, YStack } from 'tamagui';

import type { Sport, UnitSystem } from '../../api/schema.generated';
import { useAthlete } from '../../hooks/account/useAthlete';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import type { Tone } from '../../theme/palettes';
import { SummaryCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { CONFIRMATION_NOTE } from './cardWording';

interface Example {
  text: string;
  caption: string;
  icon: IconName;
  tone: Tone;
}

const EXAMPLE_RACE_NAMES: Record<Sport, [string, string]> = {
  run: ['Berlin Marathon', 'the Great North Run'],
  ride: ['Mallorca 312', 'the Fred Whitton'],
};
const EXAMPLE_PACES: Record<UnitSystem, string> = { metric: '4:50', imperial: '7:45' };

function listExamples(sport: Sport, unitSystem: UnitSystem, trackedRaceName: string | undefined): Example[] {
  const [addedName, registeredName] = EXAMPLE_RACE_NAMES[sport];
  const numberText = sport === 'run' ? `My threshold pace is ${EXAMPLE_PACES[unitSystem]}` : 'My FTP is 260';
  const examples: Example[] = [
    { text: `Add ${addedName}`, caption: 'Track a race and see how it fits', icon: 'plus', tone: 'accent' },
    { text: `I signed up for ${registeredName}`, caption: 'Mark it as registered', icon: 'check', tone: 'success' },
    { text: numberText, caption: 'Update a number and every prediction', icon: 'activity', tone: 'warning' },
  ];
  if (trackedRaceName === undefined) return examples;
  return [
    ...examples,
    { text: `Drop ${trackedRaceName}`, caption: 'Take it off your list', icon: 'x', tone: 'danger' },
  ];
}

/** Shown until the first message. A press sends the example, which only proposes a change. */
export function ChatIntro({ onSendExample }: { onSendExample: (text: string) => void }): ReactElement {
  const { sport, unitSystem } = useAthlete();
  const [trackedView] = useActiveRaces();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <SummaryCard marginHorizontal="gutter" marginTop="lg">
        <XStack alignItems="center" gap="lg">
          <YStack flex={1} gap="xs">
            <Text variant="overline" color="accent">
              Type or talk
            </Text>
            <Text variant="subtitle" role="heading" aria-level={2}>
              Your season, one sentence at a time
            </Text>
          </YStack>
          <IconTile icon="message-circle" size={56} />
        </XStack>
        <Text variant="caption" color="text-secondary">
          Use your own words. {CONFIRMATION_NOTE}
        </Text>
      </SummaryCard>
      <SectionHeader title="Try one" />
      {listExamples(sport, unitSystem, trackedView?.race.name).map(({ text, caption, icon, tone }) => (
        <ListRow
          key={icon}
          title={`“${text}”`}
          caption={caption}
          leading={<IconTile icon={icon} tone={tone} />}
          accessibilityLabel={`Try “${text}”`}
          onPress={() => onSendExample(text)}
        />
      ))}
    </ScrollView>
  );
}
