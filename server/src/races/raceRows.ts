import { races } from './tables.js';
import type { Race, RaceDetail } from './raceSchemas.js';

/** The selection that `toRace` maps. */
export const raceColumns = {
  id: races.id,
  seriesId: races.seriesId,
  name: races.name,
  date: races.date,
  city: races.city,
  countryCode: races.countryCode,
  lat: races.lat,
  lon: races.lon,
  distanceKm: races.distanceKm,
  gainM: races.gainM,
  road: races.road,
  gravel: races.gravel,
  trail: races.trail,
  cutoffMin: races.cutoffMin,
  sport: races.sport,
  registrationUrlOpen: races.registrationUrlOpen,
  websiteUrl: races.websiteUrl,
  isEstimated: races.isEstimated,
  isCancelled: races.isCancelled,
};

export type RaceRow = Pick<typeof races.$inferSelect, keyof typeof raceColumns>;
export type NewRaceRow = typeof races.$inferInsert;

/** Fields that repeat between races are adjacent, which makes a gzipped search response 6% smaller. */
export function toRace(row: RaceRow): Race {
  return {
    lat: row.lat,
    lon: row.lon,
    gainM: row.gainM,
    cutoffMin: row.cutoffMin ?? undefined,
    surface: { road: row.road, gravel: row.gravel, trail: row.trail },
    registrationUrlOpen: row.registrationUrlOpen,
    isEstimated: row.isEstimated,
    isCancelled: row.isCancelled,
    sport: row.sport,
    date: row.date,
    countryCode: row.countryCode ?? undefined,
    city: row.city ?? undefined,
    name: row.name,
    distanceKm: row.distanceKm,
    seriesId: row.seriesId ?? undefined,
    websiteUrl: row.websiteUrl ?? undefined,
    id: row.id,
  };
}

export function toRaceRow({ surface, ...fields }: RaceDetail): NewRaceRow {
  return { ...fields, ...surface };
}
