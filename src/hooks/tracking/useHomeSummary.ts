import type { Sport } from '../../api/schema.generated';
import { findFeaturedRace, formatFeaturedRaceTitle } from '../../lib/tracking/featuredRace';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { useAthlete } from '../account/useAthlete';
import { useToday } from '../core/useToday';
import { useActiveRaces, useCompletedRaces } from './useTrackedRaces';

interface HomeSummary {
  title: string;
  activeViews: TrackedRaceView[];
  featuredView: TrackedRaceView | undefined;
  /** Whether the athlete has neither an active nor a completed race. */
  isFirstRace: boolean;
  /** The sport whose numbers Home asks about: that of the featured race, otherwise the athlete's. */
  sport: Sport;
}

export function useHomeSummary(): HomeSummary {
  const today = useToday();
  const athlete = useAthlete();
  const activeViews = useActiveRaces();
  const completedViews = useCompletedRaces();

  const featuredView = findFeaturedRace(activeViews);
  const isFirstRace = activeViews.length === 0 && completedViews.length === 0;
  const emptyTitle = isFirstRace ? 'Your season starts here' : 'What’s next?';
  return {
    title: featuredView ? formatFeaturedRaceTitle(featuredView, today) : emptyTitle,
    activeViews,
    featuredView,
    isFirstRace,
    sport: featuredView?.race.sport ?? athlete.sport,
  };
}
