import type { ReactElement } from 'react';
import { Theme } from 'tamagui';

import { useTrackedRace } from '../../hooks/tracking/useTrackedRaces';
import type { SearchRow } from '../../lib/search/searchRows';
import { RaceRow } from '../race/RaceRow';
import { listTrackedRaceBadges } from '../tracking/listTrackedRaceBadges';

/** A tracked race shows its state, and follows its corrected date as it does on every other screen. */
export function SearchResultRow({ row, isGreyed }: { row: SearchRow; isGreyed: boolean }): ReactElement {
  const view = useTrackedRace(row.race.id);
  const { race, prediction } = view ?? row;
  const raceRow = (
    <RaceRow
      race={race}
      prediction={prediction}
      travelKm={row.travelKm}
      badge={view && listTrackedRaceBadges(view)[0]}
    />
  );
  return isGreyed ? <Theme name="greyed">{raceRow}</Theme> : raceRow;
}
