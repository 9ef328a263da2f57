import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import type { Race, Sport } from '../../api/schema.generated';
import { useFitnessProfile } from '../../hooks/fitness/useFitness';
import { getNumberLabel } from '../../lib/fitness/numberLabels';
import type { MissingField } from '../../lib/fitness/summarizeFitness';
import type { NumberTarget } from '../../lib/forms/numberForm';
import { formatCount } from '../../lib/units/decimal';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { NumberSheet } from './NumberSheet';

const FIELD_CAPTIONS: Record<MissingField, string> = {
  thresholdPace: 'Or a recent race time',
  power60m: 'Or your 20 min power',
  mass: 'For your power to weight',
  weeklyKm: 'One week is enough to start',
  longestKm: 'In the last four weeks',
};

/** Lists what a prediction for `sport` still needs, each with its sheet. Renders nothing when nothing is missing. */
export function MissingNumbersCard({ sport, previewRace }: { sport: Sport; previewRace?: Race }): ReactElement {
  const { missingFields } = useFitnessProfile(sport);
  const [target, setTarget] = useState<NumberTarget>();
  return (
    <>
      {missingFields.length > 0 && (
        <Card padding={0} gap={0}>
          <XStack paddingHorizontal="gutter" paddingVertical="lg" gap="md" alignItems="center">
            <IconTile icon="sliders" />
            <YStack flex={1}>
              <Text variant="heading" role="heading" aria-level={2}>
                Add numbers to predict
              </Text>
              <Text variant="caption" color="text-secondary">
                {formatCount(missingFields.length, 'number')} to go for {sport} predictions
              </Text>
            </YStack>
          </XStack>
          {missingFields.map((kind) => (
            <ListRow
              key={kind}
              title={getNumberLabel(kind, sport)}
              caption={FIELD_CAPTIONS[kind]}
              actionIcon="plus-circle"
              accessibilityLabel={`Add ${getNumberLabel(kind, sport)}`}
              onPress={() => setTarget({ kind, sport })}
            />
          ))}
        </Card>
      )}
      <NumberSheet target={target} previewRace={previewRace} onClose={() => setTarget(undefined)} />
    </>
  );
}
