import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import type { Limiter } from '../../api/schema.generated';
import { type ExplanationInputs, explainLimiter } from '../../lib/prediction/explainTime';
import { LIMITER_LABELS } from '../../lib/prediction/predictionLabels';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const LIMITER_ICONS: Record<Limiter, IconName> = {
  climbing: 'trending-up',
  surface: 'layers',
  endurance: 'battery',
  distance: 'arrow-right',
};

export function LimiterCard({ inputs }: { inputs: ExplanationInputs }): ReactElement {
  const { limiter } = inputs.prediction;
  return (
    <Card flexDirection="row">
      <IconTile icon={LIMITER_ICONS[limiter]} tone={limiter === 'distance' ? 'accent' : 'warning'} />
      <YStack flex={1}>
        <Text variant="label" color="text-secondary">
          Your limiter
        </Text>
        <Text variant="heading" role="heading" aria-level={2}>
          {LIMITER_LABELS[limiter]}
        </Text>
        <Text variant="caption" color="text-secondary">
          {explainLimiter(inputs)}
        </Text>
      </YStack>
    </Card>
  );
}
