import type { Coordinates, FitnessSummary, Race } from '../../api/schema.generated';
import type { Prediction } from '../prediction/predictRace';
import { calculateDistanceKm } from './coordinates';
import { compareRacesByDate, rankRacesByFit } from './rankRacesByFit';

export type SortOrder = 'fit' | 'date' | 'travel';

export const SORT_ORDER_LABELS: Record<SortOrder, string> = { fit: 'Fit', date: 'Date', travel: 'Distance away' };

export interface SearchRow {
  race: Race;
  /** Undefined while the athlete's numbers are incomplete. */
  prediction: Prediction | undefined;
  /** Undefined without a home point. */
  travelKm: number | undefined;
}

interface SortContext {
  fitness: FitnessSummary | undefined;
  home: Coordinates | undefined;
}

/** The order that applies: by date when `sortOrder` needs numbers or a home point that the athlete lacks. */
export function resolveSortOrder(sortOrder: SortOrder, { fitness, home }: SortContext): SortOrder {
  if (sortOrder === 'fit' && !fitness) return 'date';
  if (sortOrder === 'travel' && !home) return 'date';
  return sortOrder;
}

export function buildSearchRows(
  races: readonly Race[],
  sortOrder: SortOrder,
  context: SortContext & { today: string },
): SearchRow[] {
  const { fitness, home, today } = context;
  const predictedRaces = fitness
    ? rankRacesByFit(races, fitness, today)
    : races.map((race) => ({ race, prediction: undefined }));
  const rows = predictedRaces.map(({ race, prediction }) => ({
    race,
    prediction,
    travelKm: home && calculateDistanceKm(home, race),
  }));

  switch (resolveSortOrder(sortOrder, context)) {
    case 'fit':
      return rows;
    case 'date':
      return rows.sort((first, second) => compareRacesByDate(first.race, second.race));
    case 'travel':
      return rows.sort(
        (first, second) =>
          (first.travelKm ?? 0) - (second.travelKm ?? 0) || compareRacesByDate(first.race, second.race),
      );
  }
}
