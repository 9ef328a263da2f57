import type { ReactElement } from 'react';

import { CreditList } from '../components/account/CreditList';
import { BackBar } from '../components/ui/BackBar';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';

export default function CreditsRoute(): ReactElement {
  return (
    <Screen header={<BackBar />}>
      <ScreenHeader overline="Settings" title="Credits and privacy" isBelowBackBar />
      <CreditList />
    </Screen>
  );
}
