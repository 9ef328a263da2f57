import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferScreen } from '../components/billing/OfferScreen';
import { getPaywallText } from '../components/billing/paywallText';
import { SubscribedScreen } from '../components/billing/SubscribedScreen';
import { goBack } from '../components/ui/BackBar';
import { usePaywallCompletion } from '../hooks/usePaywallCompletion';
import { useTier } from '../hooks/useTier';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const tier = useTier();
  usePaywallCompletion(goBack);
  return tier === 'season' ? <SubscribedScreen /> : <OfferScreen text={getPaywallText(reason)} />;
}
