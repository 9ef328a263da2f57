import type { PushMessage } from '../src/services/push';
import type { Services } from '../src/services/Services';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakePush } from './fakes/createFakePush';
import { createFakeSettings, type FakeSettings } from './fakeSettings';
import { getApiBaseUrl } from './getApiBaseUrl';
import { createPreviewSpeechRecognizer } from './preview/createPreviewSpeechRecognizer';
import { PreviewCourseMap } from './preview/PreviewCourseMap';
import { previewFileSharer } from './preview/previewFileSharer';
import { previewLocationService } from './preview/previewLocationService';
import { previewTokenStore } from './preview/previewTokenStore';

interface DevControls extends FakeSettings {
  approvePurchase(): Promise<void>;
  expireSeason(): Promise<void>;
  deliverPush(message: PushMessage): void;
}

declare global {
  interface Window {
    startworthyDev: DevControls;
  }
}

export function createDevServices(): Services {
  const settings = createFakeSettings();
  const billing = createFakeBilling(settings, previewTokenStore);
  const push = createFakePush(settings);
  window.startworthyDev = Object.assign(settings, {
    approvePurchase: billing.approvePurchase,
    expireSeason: billing.expireSeason,
    deliverPush: push.deliverMessage,
  });
  return {
    apiBaseUrl: getApiBaseUrl(),
    billing,
    push,
    crashReporter: consoleCrashReporter,
    tokenStore: previewTokenStore,
    locationService: previewLocationService,
    speechRecognizer: createPreviewSpeechRecognizer(settings),
    fileSharer: previewFileSharer,
    CourseMap: PreviewCourseMap,
  };
}
