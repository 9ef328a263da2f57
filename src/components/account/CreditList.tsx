import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { openLink } from '../../actions/openLink';
import { SummaryCard } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const CREDITS = [
  {
    title: 'GeoNames',
    caption: 'The city list, shortened and with English names added',
    url: 'https://www.geonames.org',
  },
  {
    title: 'CC BY 4.0',
    caption: 'The licence of the GeoNames data',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { title: 'Oswald and Archivo', caption: 'Typefaces, SIL Open Font License 1.1', url: 'https://openfontlicense.org' },
  { title: 'Feather', caption: 'Icons by Cole Bemis, MIT License', url: 'https://feathericons.com' },
];

export function CreditList(): ReactElement {
  return (
    <>
      <YStack padding="gutter">
        <SummaryCard gap="xs">
          <Text variant="overline" color="accent">
            Privacy
          </Text>
          <Text variant="numeral" role="heading" aria-level={2}>
            No ad tracking
          </Text>
          <Text color="text-secondary">
            Predictions are worked out on your phone. Your data is backed up to your account, and you can export or
            delete it at any time in Profile. Crash reports contain nothing that you typed.
          </Text>
        </SummaryCard>
      </YStack>
      <Divider between="sections" />
      <SectionHeader title="Race details" />
      <Text color="text-secondary" paddingHorizontal="gutter" paddingBottom="gutter">
        The races are real, but the starter list was compiled by an AI model. Dates marked “expected” follow the usual
        pattern of the event, and distance, gain and surface are approximate. Check with the organiser before you enter.
      </Text>
      <Divider between="sections" />
      <SectionHeader title="With thanks to" />
      {CREDITS.map(({ title, caption, url }) => (
        <ListRow key={url} title={title} caption={caption} actionIcon="external-link" onPress={() => openLink(url)} />
      ))}
    </>
  );
}
