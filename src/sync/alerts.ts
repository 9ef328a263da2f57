import { hasErrorCode } from '../api/ApiRequestError';
import { fetchAlerts, postAlert, putAlert, requestAlertDeletion } from '../api/endpoints';
import type { Alert, CreateAlertRequest, UpdateAlertRequest } from '../api/schema.generated';
import { alertCollection, alertMatchCollection, alertUsageStore } from '../store/alertStore';
import type { PersistedCollection } from '../store/core/persistedCollection';

// The server owns alerts, so these functions need a connection and reject with an `ApiRequestError` without one.

/** Raised by each refresh and each edit, so that a response that predates either is ignored. */
let revision = 0;

function replaceItems<Item extends { id: string }>(collection: PersistedCollection<Item>, items: Item[]): void {
  const currentIds = new Set(items.map(({ id }) => id));
  const cachedItems = collection.getState().toArray();
  collection.removeItems(cachedItems.map(({ id }) => id).filter((id) => !currentIds.has(id)));
  collection.mergeItems(items);
}

export async function refreshAlerts(): Promise<void> {
  revision += 1;
  const revisionAtStart = revision;
  const { alerts, matches, usage } = await fetchAlerts();
  if (revision !== revisionAtStart) return;

  replaceItems(alertCollection, alerts);
  replaceItems(alertMatchCollection, matches);
  alertUsageStore.setValue(usage);
}

function cacheAlert(alert: Alert): Alert {
  revision += 1;
  alertCollection.mergeItems([alert]);
  return alert;
}

/** Repeating a request with the same `id` creates one alert. */
export async function createAlert(request: CreateAlertRequest): Promise<Alert> {
  return cacheAlert(await postAlert(request));
}

export async function updateAlert(alertId: string, request: UpdateAlertRequest): Promise<Alert> {
  return cacheAlert(await putAlert(alertId, request));
}

export async function deleteAlert(alertId: string): Promise<void> {
  try {
    await requestAlertDeletion(alertId);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  revision += 1;
  alertCollection.removeItems([alertId]);
}
