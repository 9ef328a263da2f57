import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export default function RacesRoute(): ReactElement {
  return (
    <Screen isTab>
      <ScreenHeader overline="Startworthy" title="Races" />
    </Screen>
  );
}
