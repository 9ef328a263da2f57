import { toCalendarDate } from '../dates/calendarDate';
import type { AccountExport } from './buildExport';
import { formatCsv } from './formatCsv';

export type EntityType = Exclude<keyof AccountExport, 'formatVersion' | 'exportedAt'>;

export interface ExportFile {
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  contents: string;
}

/** In the order that the athlete is offered them. Each label also names its file. */
export const ENTITY_LABELS: Record<EntityType, string> = {
  fitnessNumbers: 'Numbers',
  results: 'Results',
  trackedRaces: 'Tracked races',
  predictions: 'Predictions',
  readinessPoints: 'Readiness history',
  planBlocks: 'Season plan',
  races: 'Race details',
  alerts: 'Alerts',
  alertSends: 'Alerts sent',
  disputes: 'Disputes',
  chatMessages: 'Chat',
  athlete: 'Profile',
};

export const ENTITY_TYPES = Object.keys(ENTITY_LABELS) as EntityType[];

export function listRecords(data: AccountExport, type: EntityType): object[] {
  return type === 'athlete' ? [data.athlete] : data[type];
}

/** A spreadsheet is read on its own, so a record about a race starts with the name of that race. */
function addRaceNames(records: object[], races: AccountExport['races']): object[] {
  const nameByRaceId = new Map<unknown, string>(races.map((race) => [race.id, race.name]));
  return records.map((record) => {
    if ('raceId' in record) return { raceName: nameByRaceId.get(record.raceId), ...record };
    if ('trackedRaceId' in record) return { raceName: nameByRaceId.get(record.trackedRaceId), ...record };
    return record;
  });
}

export function buildJsonFile(data: AccountExport): ExportFile {
  return {
    fileName: `startworthy-${toCalendarDate(data.exportedAt)}.json`,
    mimeType: 'application/json',
    contents: JSON.stringify(data, null, 2),
  };
}

export function buildCsvFile(data: AccountExport, type: EntityType): ExportFile {
  const entityName = ENTITY_LABELS[type].toLowerCase().replaceAll(' ', '-');
  return {
    fileName: `startworthy-${entityName}-${toCalendarDate(data.exportedAt)}.csv`,
    mimeType: 'text/csv',
    contents: formatCsv(addRaceNames(listRecords(data, type), data.races)),
  };
}
