import type { ReactElement } from 'react';

import type { AlertMatch } from '../../api/schema.generated';
import { useRacePrediction } from '../../hooks/race/useRacePrediction';
import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { useTrackedRace } from '../../hooks/tracking/useTrackedRaces';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import { formatShortDate } from '../../lib/dates/formatDate';
import { calculateDistanceKm } from '../../lib/search/coordinates';
import { RaceRow } from '../race/RaceRow';
import type { BadgeProps } from '../ui/Badge';

function getMatchBadge({ race, sentAt }: AlertMatch, isTracked: boolean, today: string): BadgeProps {
  if (race.isCancelled) return { label: 'Cancelled', tone: 'danger' };
  if (sentAt === undefined) return { label: 'Paused', tone: 'warning', icon: 'pause' };
  if (isTracked) return { label: 'Tracked', tone: 'success' };

  const sentDate = toCalendarDate(sentAt);
  if (sentDate === today) return { label: 'Sent today', tone: 'accent' };
  return { label: `Sent ${formatShortDate(sentDate, today)}` };
}

export function MatchRow({ match }: { match: AlertMatch }): ReactElement {
  const { home, today } = useSearchContext();
  const { prediction } = useRacePrediction(match.race);
  const view = useTrackedRace(match.race.id);
  return (
    <RaceRow
      race={view?.race ?? match.race}
      prediction={prediction}
      travelKm={home && calculateDistanceKm(home, match.race)}
      badge={getMatchBadge(match, view?.isActive ?? false, today)}
    />
  );
}
