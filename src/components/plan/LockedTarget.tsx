import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { getRaceTarget } from '../../lib/plan/raceTarget';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { formatDuration } from '../../lib/units/duration';
import { LockedPreview } from '../billing/LockedPreview';
import { MissingNumbersCard } from '../fitness/MissingNumbersCard';
import { SplitTable } from './SplitTable';
import { TargetSummary } from './TargetSummary';

export function LockedTarget({ view }: { view: TrackedRaceView }): ReactElement {
  const { race, isReadOnly } = view;
  const target = getRaceTarget(view);
  const sentences = [
    isReadOnly && 'This race is read-only on the free plan.',
    target?.isCustom && `Your target of ${formatDuration(target.targetSec)} is saved.`,
    'Season lets you set your own time and pace each third of the course.',
  ];
  return (
    <>
      <LockedPreview reason="target" title="Race to a target" message={sentences.filter(Boolean).join(' ')}>
        {target && (
          <>
            <YStack paddingHorizontal="gutter" paddingVertical="lg">
              <TargetSummary race={race} target={target} />
            </YStack>
            <SplitTable sport={race.sport} splits={target.splits} />
          </>
        )}
      </LockedPreview>
      <YStack paddingHorizontal="gutter">
        <MissingNumbersCard sport={race.sport} previewRace={race} />
      </YStack>
    </>
  );
}
