import type { Services } from '../../src/shared/services';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import type { FakeDevice } from './FakeDevice';
import { fakeFileStore } from './files';
import { createMemoryStorage } from './memoryStorage';
import { createFakePushService } from './pushService';
import { createFakeTokenStore } from './tokenStore';

export const APP_SETTINGS_URL = 'app-settings:';

export function createFakeServices(
  apiBaseUrl: string,
  device: FakeDevice,
): Services {
  function recordOpenedUrl(url: string) {
    device.update({ openedUrls: [...device.state.openedUrls, url] });
  }

  return {
    apiBaseUrl,
    storage: createMemoryStorage(),
    tokenStore: createFakeTokenStore(device),
    push: createFakePushService(device),
    imagePicker: {
      pickImages: async () =>
        device.state.imagePickerResult ?? { status: 'canceled' },
    },
    imageResizer: {
      async resizeImage(image, maxDimension) {
        const scale = Math.min(
          1,
          maxDimension / Math.max(image.width, image.height),
        );
        return {
          ...image,
          width: Math.round(image.width * scale),
          height: Math.round(image.height * scale),
        };
      },
    },
    files: fakeFileStore,
    documentPicker: {
      pickSpreadsheet: async () =>
        device.state.documentPickerResult ?? { status: 'canceled' },
    },
    network: {
      subscribe(listener) {
        listener(device.state.isOnline);
        return device.watch('isOnline', listener);
      },
    },
    appState: {
      isActive: () => device.state.isAppActive,
      subscribe: listener => device.watch('isAppActive', listener),
    },
    locale: { getLanguageTags: () => [device.state.languageTag] },
    deviceInfo: { platform: 'ios', appVersion: '1.0.0' },
    share: {
      shareText: async text =>
        device.update({ sharedTexts: [...device.state.sharedTexts, text] }),
    },
    links: {
      async openUrl(url) {
        recordOpenedUrl(url);
        return true;
      },
      openAppSettings: async () => recordOpenedUrl(APP_SETTINGS_URL),
    },
    DateTimePicker: FakeDateTimePicker,
  };
}
