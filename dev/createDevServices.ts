/* eslint-disable @typescript-eslint/no-require-imports -- the phone's native modules throw on import in the browser */
import { Platform } from 'react-native';

import type * as DeviceModule from '../src/services/production/createDeviceServices';
import type { Services } from '../src/services/Services';
import type { DevControls } from './devControls';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePush } from './fakes/createFakePush';
import { createFakeSettings, type FakeSettings } from './fakeSettings';
import { getApiBaseUrl } from './getApiBaseUrl';
import { createPreviewServices } from './preview/createPreviewServices';
import type * as DevMenuModule from './registerDevMenu';

export function createDevServices(): Services {
  const settings = createFakeSettings();
  const deviceServices = loadDeviceServices(settings);
  const billing = createFakeBilling(settings, deviceServices.tokenStore);
  const push = createFakePush(settings);

  // The controls extend `settings` itself, so that an assignment to them reaches the fakes.
  exposeControls(
    Object.assign(settings, {
      approvePurchase: billing.approvePurchase,
      expireSeason: billing.expireSeason,
      deliverPush: push.deliverMessage,
    }),
  );

  return { apiBaseUrl: getApiBaseUrl(), billing, push, crashReporter: consoleCrashReporter, ...deviceServices };
}

function loadDeviceServices(settings: FakeSettings): DeviceModule.DeviceServices {
  if (Platform.OS !== 'web') {
    const { createDeviceServices }: typeof DeviceModule = require('../src/services/production/createDeviceServices');
    return createDeviceServices(consoleCrashReporter);
  } else {
    return createPreviewServices(settings);
  }
}

function exposeControls(controls: DevControls): void {
  if (Platform.OS !== 'web') {
    const { registerDevMenu }: typeof DevMenuModule = require('./registerDevMenu');
    registerDevMenu(controls).catch((error: unknown) => consoleCrashReporter.recordError(error, 'registerDevMenu'));
  } else {
    window.startworthyDev = controls;
  }
}
