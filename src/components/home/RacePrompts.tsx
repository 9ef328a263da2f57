import type { ReactElement } from 'react';

import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { CatalogChangeBanner } from '../race/CatalogChangeBanner';
import { ResultPrompt } from '../results/ResultPrompt';

interface RacePromptsProps {
  activeViews: TrackedRaceView[];
  featuredView: TrackedRaceView | undefined;
  onLogResult: (view: TrackedRaceView) => void;
}

/** Catalog changes and missing results. The featured race's card shows its own cancellation and result prompt. */
export function RacePrompts({ activeViews, featuredView, onLogResult }: RacePromptsProps): ReactElement {
  const changeableViews = activeViews.filter((view) => view !== featuredView || !view.race.isCancelled);
  const unloggedViews = activeViews.filter((view) => view !== featuredView && view.needsResult);
  return (
    <>
      {changeableViews.map((view) => (
        <CatalogChangeBanner key={view.race.id} view={view} />
      ))}
      {unloggedViews.map((view) => (
        <ResultPrompt
          key={view.race.id}
          view={view}
          title={`How did ${view.race.name} go?`}
          onLogResult={onLogResult}
        />
      ))}
    </>
  );
}
