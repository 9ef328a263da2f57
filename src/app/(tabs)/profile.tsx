import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export default function ProfileRoute(): ReactElement {
  return (
    <Screen isTab>
      <ScreenHeader overline="Startworthy" title="Profile" />
    </Screen>
  );
}
