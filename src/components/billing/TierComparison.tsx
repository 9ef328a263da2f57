import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import type { PaywallReason } from '../../actions/openPaywall';
import { FREE_TRACKED_RACE_LIMIT } from '../../lib/tracking/trackingLimit';
import type { Offer } from '../../services/billing';
import type { ColorRole } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { SummaryCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RowText } from '../ui/RowText';
import { Text } from '../ui/Text';
import { FREE_MONTHLY_ALERT_LIMIT } from './paywallText';

const FREE_COLUMN_WIDTH = 44;
const SEASON_COLUMN_WIDTH = 76;

/** A limit, or whether the feature is included. */
type Allowance = string | boolean;

interface Feature {
  name: string;
  detail?: string;
  reason?: PaywallReason;
  free: Allowance;
  season: Allowance;
}

const FEATURES: Feature[] = [
  { name: 'Tracked races', reason: 'raceLimit', free: `${FREE_TRACKED_RACE_LIMIT}`, season: 'Unlimited' },
  { name: 'Alerts a month', reason: 'alertLimit', free: `${FREE_MONTHLY_ALERT_LIMIT}`, season: 'Unlimited' },
  { name: 'Season plan', detail: 'With focus and peak races', reason: 'plan', free: false, season: true },
  { name: 'Race-day targets', detail: 'With pacing splits', reason: 'target', free: false, season: true },
  { name: 'Track record', detail: 'Your hit rate', reason: 'trackRecord', free: false, season: true },
  { name: 'Fit and predictions', free: true, season: true },
];

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance === 'string') return allowance;
  return allowance ? 'included' : 'not included';
}

/** Free beside Season. The row of the feature that `reason` names is highlighted. */
export function TierComparison({ reason, offer }: { reason?: PaywallReason; offer?: Offer }): ReactElement {
  return (
    <SummaryCard gap={0} paddingHorizontal="lg" paddingTop="lg" paddingBottom="sm">
      {offer && (
        <XStack paddingBottom="md" alignItems="baseline" columnGap="sm" flexWrap="wrap">
          <Text variant="title">{offer.priceText}</Text>
          <Text color="text-secondary">a {offer.billingPeriod} for Season</Text>
        </XStack>
      )}
      <XStack aria-hidden paddingBottom="sm" alignItems="baseline">
        <Text variant="label" color="text-secondary" flex={1}>
          What you get
        </Text>
        <Text variant="heading" width={FREE_COLUMN_WIDTH} textAlign="center">
          Free
        </Text>
        <Text variant="heading" color="accent" width={SEASON_COLUMN_WIDTH} textAlign="center">
          Season
        </Text>
      </XStack>
      {FEATURES.map((feature) => (
        <FeatureRow
          key={feature.name}
          feature={feature}
          isHighlighted={reason !== undefined && feature.reason === reason}
        />
      ))}
    </SummaryCard>
  );
}

function FeatureRow({ feature, isHighlighted }: { feature: Feature; isHighlighted: boolean }): ReactElement {
  const { name, detail, free, season } = feature;
  return (
    <XStack
      accessible
      role="group"
      aria-label={`${name}. Free: ${describeAllowance(free)}. Season: ${describeAllowance(season)}`}
      minHeight={48}
      marginHorizontal={-space.lg}
      paddingHorizontal="lg"
      paddingVertical="sm"
      alignItems="center"
      borderTopWidth={1}
      borderColor="divider"
      backgroundColor={isHighlighted ? 'inset' : 'transparent'}
    >
      <RowText title={name} titleColor={isHighlighted ? 'accent' : 'text'} titleVariant="bodyStrong" caption={detail} />
      <AllowanceCell allowance={free} color="text-secondary" width={FREE_COLUMN_WIDTH} />
      <AllowanceCell allowance={season} color="accent" width={SEASON_COLUMN_WIDTH} />
    </XStack>
  );
}

function AllowanceCell(props: { allowance: Allowance; color: ColorRole; width: number }): ReactElement {
  const { allowance, color, width } = props;
  return (
    <YStack minWidth={width} alignItems="center">
      {typeof allowance === 'string' ? (
        <Text variant="captionStrong" color={color}>
          {allowance}
        </Text>
      ) : (
        <Icon name={allowance ? 'check' : 'minus'} color={color} size={18} />
      )}
    </YStack>
  );
}
