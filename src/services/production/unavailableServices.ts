import type { Billing } from '../billing';
import type { Push } from '../push';

/** No store billing is bound. docs/releasing.md describes how to bind it. */
export const unavailableBilling: Billing = {
  getOffer: async () => ({ status: 'unavailable' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  entitlement: async () => ({ status: 'unavailable' }),
};

/** No push vendor is bound, so alerts show in the app only. */
export const unavailablePush: Push = {
  requestPermission: async () => 'unavailable',
  register: async () => ({ status: 'unavailable' }),
  onReceive: () => () => undefined,
};
