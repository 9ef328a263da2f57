import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import type { RaceDetail } from '../../api/schema.generated';
import { useUnitSystem } from '../../hooks/account/useAthlete';
import { useRacePrediction } from '../../hooks/race/useRacePrediction';
import type { NumberTarget } from '../../lib/forms/numberForm';
import { CUTOFF_WARNING } from '../../lib/prediction/predictionLabels';
import { formatHoursAndMinutes, SECONDS_PER_MINUTE } from '../../lib/units/duration';
import { FreshnessPrompt } from '../fitness/FreshnessPrompt';
import { MissingNumbersCard } from '../fitness/MissingNumbersCard';
import { NumberSheet } from '../fitness/NumberSheet';
import { Banner } from '../ui/Banner';
import { FitBreakdown } from './FitBreakdown';
import { LimiterCard } from './LimiterCard';
import { PredictionCard } from './PredictionCard';
import { TimeBreakdown } from './TimeBreakdown';

/** The prediction with all of its inputs, each of which can be edited in place. */
export function PredictionSection({ race }: { race: RaceDetail }): ReactElement {
  const { prediction, fitness, isFrozen } = useRacePrediction(race);
  const unitSystem = useUnitSystem();
  const [editedKind, setEditedKind] = useState<NumberTarget['kind']>();

  if (!prediction || !fitness) {
    return (
      <YStack paddingHorizontal="gutter" paddingBottom="lg">
        <MissingNumbersCard sport={race.sport} previewRace={race} />
      </YStack>
    );
  }

  const inputs = { race, fitness, prediction, unitSystem };
  const onEdit = isFrozen ? undefined : setEditedKind;
  return (
    <>
      <YStack paddingHorizontal="gutter" gap="lg">
        <PredictionCard inputs={inputs} isFrozen={isFrozen} />
        {!isFrozen && prediction.breakdown.isCutoffAtRisk && race.cutoffMin !== undefined && (
          <Banner
            icon="clock"
            tone="warning"
            title={CUTOFF_WARNING}
            message={`The course closes after ${formatHoursAndMinutes(race.cutoffMin * SECONDS_PER_MINUTE)}, and on a hard day you could need ${formatHoursAndMinutes(prediction.conservativeSec)}.`}
          />
        )}
        {!isFrozen && <FreshnessPrompt sport={race.sport} previewRace={race} />}
        <LimiterCard inputs={inputs} />
      </YStack>
      <TimeBreakdown inputs={inputs} onEdit={onEdit} />
      <FitBreakdown inputs={inputs} onEdit={onEdit} />
      <NumberSheet
        target={editedKind && { kind: editedKind, sport: race.sport }}
        previewRace={race}
        onClose={() => setEditedKind(undefined)}
      />
    </>
  );
}
