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

export function toRace(row: RaceRow): Race {
  return {
    id: row.id,
    seriesId: row.seriesId ?? undefined,
    name: row.name,
    date: row.date,
    city: row.city ?? undefined,
    countryCode: row.countryCode ?? undefined,
    lat: row.lat,
    lon: row.lon,
    distanceKm: row.distanceKm,
    gainM: row.gainM,
    surface: { road: row.road, gravel: row.gravel, trail: row.trail },
    cutoffMin: row.cutoffMin ?? undefined,
    sport: row.sport,
    registrationUrlOpen: row.registrationUrlOpen,
    websiteUrl: row.websiteUrl ?? undefined,
    isEstimated: row.isEstimated,
    isCancelled: row.isCancelled,
  };
}

export function toRaceRow({ surface, ...fields }: RaceDetail): NewRaceRow {
  return { ...fields, ...surface };
}
