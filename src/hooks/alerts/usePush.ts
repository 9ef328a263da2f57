import { useQuery } from '@tanstack/react-query';

import { registerPushToken } from '../../api/endpoints';
import { useServices } from '../../services/ServicesContext';
import type { Push, PushPermission } from '../../services/push';
import { alertListStore } from '../../store/alertStore';
import { useStoreSelection } from '../core/useStoreValue';

interface PushState {
  /** The answer to the last request since the app started. */
  permission: PushPermission | undefined;
  /** Undefined without alerts, and until a registration attempt has ended with an answer. */
  isRegistered: boolean | undefined;
  /** May show the system prompt, so call it only in response to a press. Undefined when the request failed. */
  requestPermission: () => Promise<PushPermission | undefined>;
  refreshRegistration: () => void;
}

async function registerDevice(push: Push): Promise<boolean> {
  const registration = await push.register();
  if (registration.status === 'unavailable') return false;

  await registerPushToken(registration.pushToken);
  return true;
}

/** Registers the phone for push whenever the account has alerts, and again after the permission changes. */
export function usePush(): PushState {
  const { push } = useServices();
  const hasAlerts = useStoreSelection(alertListStore, (alerts) => alerts.length > 0);
  const { data: permission, refetch: fetchPermission } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.requestPermission(),
    enabled: false,
  });
  const { data: isRegistered, refetch: fetchRegistration } = useQuery({
    queryKey: ['pushRegistration', permission],
    queryFn: () => registerDevice(push),
    enabled: hasAlerts,
  });

  return {
    permission,
    isRegistered,
    requestPermission: async () => (await fetchPermission()).data,
    refreshRegistration: () => {
      if (hasAlerts && !isRegistered) void fetchRegistration();
    },
  };
}
