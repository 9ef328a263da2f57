import type { DeviceServices } from '../../src/services/production/createDeviceServices';
import type { FakeSettings } from '../fakeSettings';
import { createPreviewSpeechRecognizer } from './createPreviewSpeechRecognizer';
import { PreviewCourseMap } from './PreviewCourseMap';
import { previewFileSharer } from './previewFileSharer';
import { previewLocationService } from './previewLocationService';
import { previewTokenStore } from './previewTokenStore';

export function createPreviewServices(settings: FakeSettings): DeviceServices {
  return {
    tokenStore: previewTokenStore,
    locationService: previewLocationService,
    speechRecognizer: createPreviewSpeechRecognizer(settings),
    fileSharer: previewFileSharer,
    CourseMap: PreviewCourseMap,
  };
}
