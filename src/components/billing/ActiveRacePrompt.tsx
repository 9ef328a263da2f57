import { type ReactElement, useState } from 'react';

import { openPaywall } from '../../actions/openPaywall';
import { useActiveRaces, useNeedsRaceChoice } from '../../hooks/tracking/useTrackedRaces';
import { FREE_TRACKED_RACE_LIMIT } from '../../lib/tracking/trackingLimit';
import { Banner } from '../ui/Banner';
import { ActiveRaceSheet } from './ActiveRaceSheet';

/** Asks a free athlete who is over the limit which races stay active. Renders nothing otherwise. */
export function ActiveRacePrompt(): ReactElement {
  const needsChoice = useNeedsRaceChoice();
  const raceCount = useActiveRaces().length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {needsChoice && (
        <Banner
          icon="lock"
          tone="warning"
          title={`Which ${FREE_TRACKED_RACE_LIMIT} races stay active?`}
          message={`You have ${raceCount} races and the free plan tracks ${FREE_TRACKED_RACE_LIMIT}. Nothing is deleted: the others become read-only.`}
          actions={[
            { label: 'Choose races', onPress: () => setIsSheetOpen(true) },
            { label: 'Keep all with Season', onPress: () => openPaywall('raceLimit') },
          ]}
        />
      )}
      <ActiveRaceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
