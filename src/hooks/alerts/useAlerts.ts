import type { Alert, AlertMatch, AlertUsage } from '../../api/schema.generated';
import { getCurrentUsage } from '../../lib/alerts/getCurrentUsage';
import { alertListStore, alertMatchListStore, alertUsageStore } from '../../store/alertStore';
import { useStoreValue } from '../core/useStoreValue';
import { useToday } from '../core/useToday';

interface AlertState {
  alerts: Alert[];
  sentMatches: AlertMatch[];
  pausedMatches: AlertMatch[];
  /** Undefined until the alerts have been fetched once. */
  usage: AlertUsage | undefined;
}

/** The phone's copy of the alerts, which is also there offline. */
export function useAlerts(): AlertState {
  const matches = useStoreValue(alertMatchListStore);
  const usage = useStoreValue(alertUsageStore);
  const today = useToday();
  return {
    alerts: useStoreValue(alertListStore),
    sentMatches: matches.filter(({ status }) => status === 'sent'),
    pausedMatches: matches.filter(({ status }) => status === 'paused'),
    usage: usage && getCurrentUsage(usage, matches, today),
  };
}
