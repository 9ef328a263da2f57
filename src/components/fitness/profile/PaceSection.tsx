import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { SectionHeader } from '../../ui/SectionHeader';
import { EquivalentTimesCard } from '../EquivalentTimesCard';
import { NumberRow, type SectionProps } from './NumberRow';
import { UpdatedBadge } from './UpdatedBadge';

export function PaceSection(props: SectionProps): ReactElement {
  const entry = props.profile.entryByKind.thresholdPace;
  return (
    <>
      <SectionHeader title="Your pace">
        <UpdatedBadge entry={entry} />
      </SectionHeader>
      {entry && (
        <YStack paddingHorizontal="gutter" paddingBottom="lg">
          <EquivalentTimesCard paceSecPerKm={entry.value} />
        </YStack>
      )}
      <NumberRow {...props} kind="thresholdPace" />
    </>
  );
}
