import { type ReactElement, useState } from 'react';

import { openPaywall } from '../../actions/openPaywall';
import { Banner } from '../ui/Banner';
import { ActiveRaceSheet } from './ActiveRaceSheet';

/** Explains a read-only race and offers both ways to make it active. The sheet outlives the banner as it closes. */
export function ReadOnlyBanner({ isReadOnly }: { isReadOnly: boolean }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isReadOnly && (
        <Banner
          icon="lock"
          tone="neutral"
          message="This race is read-only on the free plan. You can still drop it, log its result and export it."
          actions={[
            { label: 'Choose active races', onPress: () => setIsSheetOpen(true) },
            { label: 'Unlock with Season', onPress: () => openPaywall('raceLimit') },
          ]}
        />
      )}
      <ActiveRaceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
