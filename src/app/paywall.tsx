import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '../actions/navigation';
import { OfferScreen } from '../components/billing/OfferScreen';
import { SubscribedScreen } from '../components/billing/SubscribedScreen';
import { getPaywallText } from '../components/billing/paywallText';
import { usePaywallCompletion } from '../hooks/billing/usePaywallCompletion';
import { useTier } from '../hooks/billing/useTier';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const tier = useTier();
  usePaywallCompletion(goBack);
  return tier === 'season' ? <SubscribedScreen /> : <OfferScreen text={getPaywallText(reason)} />;
}
