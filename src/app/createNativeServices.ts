import { MADANG_API_URL } from '@env';
import * as device from '../shared/device';
import type { Services } from '../shared/services';
import { resolveApiBaseUrl } from './resolveApiBaseUrl';

export function createNativeServices(): Services {
  return {
    apiBaseUrl: resolveApiBaseUrl(MADANG_API_URL, __DEV__),
    storage: device.createNativeStorage(),
    tokenStore: device.keychainTokenStore,
    push: device.createLocalPushService(),
    imagePicker: device.libraryImagePicker,
    imageResizer: device.nativeImageResizer,
    files: device.nativeFileStore,
    documentPicker: device.nativeDocumentPicker,
    network: device.createNetworkMonitor(),
    appState: device.appStateMonitor,
    locale: device.localeProvider,
    deviceInfo: device.getDeviceInfo(),
    share: device.shareService,
    links: device.linkService,
    DateTimePicker: device.NativeDateTimePicker,
  };
}
