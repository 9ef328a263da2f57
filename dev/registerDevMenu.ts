import { type ExpoDevMenuItem, registerDevMenuItems } from 'expo-dev-client';

import type { DevControls } from './devControls';
import { BILLING_MODES } from './fakeSettings';

/** A fixture race of the dev server. */
const SAMPLE_PUSH_MESSAGE = { raceId: 'r_102', title: 'Spring Half matches your alert' };

export function registerDevMenu(controls: DevControls): Promise<void> {
  const items: ExpoDevMenuItem[] = [
    ...BILLING_MODES.map((billingMode) => ({
      name: `Billing mode: ${billingMode}`,
      callback: () => (controls.billingMode = billingMode),
    })),
    { name: 'Billing: approve purchase', callback: controls.approvePurchase },
    { name: 'Billing: expire Season', callback: controls.expireSeason },
    { name: 'Push: grant permission', callback: () => (controls.isPushDenied = false) },
    { name: 'Push: deny permission', callback: () => (controls.isPushDenied = true) },
    { name: 'Push: deliver a message', callback: () => controls.deliverPush(SAMPLE_PUSH_MESSAGE) },
  ];
  return registerDevMenuItems(items.map((item) => ({ ...item, shouldCollapse: true })));
}
