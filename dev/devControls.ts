import type { PushMessage } from '../src/services/push';
import type { FakeSettings } from './fakeSettings';

/** Steers the fakes: through Expo's dev menu on a phone, and as `window.startworthyDev` in the browser. */
export interface DevControls extends FakeSettings {
  approvePurchase(): Promise<void>;
  expireSeason(): Promise<void>;
  deliverPush(message: PushMessage): void;
}

declare global {
  interface Window {
    startworthyDev: DevControls;
  }
}
