import { eq } from 'drizzle-orm';

import type { Database } from '../database/Database.js';
import { addCalendarMonths, toCalendarDate } from '../dates/calendarDate.js';
import type { NewRaceRow } from '../races/raceRows.js';
import { races } from '../races/tables.js';
import { changeCatalog } from './changeCatalog.js';
import { LAST_WEEK_OF_MONTH, WEEKDAYS, readRaceSeries, type RaceSeries } from './raceSeries.js';
import { saveRaces } from './saveRaces.js';

const COVERED_MONTH_COUNT = 18;
const DAYS_PER_WEEK = 7;

function getEditionDate({ month, weekday, weekOfMonth }: RaceSeries, year: number): string {
  // The last week of a month is the seven days before the next month.
  const weekStart =
    weekOfMonth === LAST_WEEK_OF_MONTH
      ? new Date(Date.UTC(year, month, 1 - DAYS_PER_WEEK))
      : new Date(Date.UTC(year, month - 1, 1 + (weekOfMonth - 1) * DAYS_PER_WEEK));
  const dayOffset = (WEEKDAYS.indexOf(weekday) - weekStart.getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return toCalendarDate(new Date(weekStart.setUTCDate(weekStart.getUTCDate() + dayOffset)));
}

function buildEdition(series: RaceSeries, year: number): NewRaceRow {
  const { month, weekday, weekOfMonth, website, ...course } = series;
  return {
    ...course,
    id: `${series.seriesId}-${year}`,
    date: getEditionDate(series, year),
    websiteUrl: website,
    registrationUrlOpen: false,
    isEstimated: true,
    isCancelled: false,
  };
}

/** Saves the estimated editions of the next 18 months and matches alerts. An imported race is never overwritten. */
export async function generateEditions(database: Database, now: Date): Promise<void> {
  const firstDate = toCalendarDate(now);
  const lastDate = addCalendarMonths(firstDate, COVERED_MONTH_COUNT);
  const years = [0, 1, 2].map((offset) => now.getUTCFullYear() + offset);
  const editions = (await readRaceSeries())
    .flatMap((series) => years.map((year) => buildEdition(series, year)))
    .filter(({ date }) => date >= firstDate && date <= lastDate);

  await changeCatalog(database, now, (transaction) => saveRaces(transaction, editions, eq(races.isEstimated, true)));
}
