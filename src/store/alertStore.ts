import type { AlertUsage } from '../api/schema.generated';
import { compareStrings } from '../lib/dates/calendarDate';
import { alertMatchSchema, alertSchema, alertUsageSchema } from '../storage/cacheSchemas';
import { deriveList } from './core/derivedStore';
import { createPersistedCollection } from './core/persistedCollection';
import { createPersistedValue } from './core/persistedValue';

export const alertCollection = createPersistedCollection({ name: 'alert', itemSchema: alertSchema });
export const alertMatchCollection = createPersistedCollection({ name: 'alertMatch', itemSchema: alertMatchSchema });

/** Undefined until the alerts have been fetched once. */
export const alertUsageStore = createPersistedValue<AlertUsage | undefined>({
  name: 'alertUsage',
  schema: alertUsageSchema,
  initialValue: undefined,
});

/** Newest first. */
export const alertListStore = deriveList([alertCollection], (alerts) =>
  alerts.toArray().sort((first, second) => compareStrings(second.createdAt, first.createdAt)),
);

/** Newest first, then soonest race first. */
export const alertMatchListStore = deriveList([alertMatchCollection], (matches) =>
  matches
    .toArray()
    .sort(
      (first, second) =>
        compareStrings(second.matchedAt, first.matchedAt) || compareStrings(first.race.date, second.race.date),
    ),
);
