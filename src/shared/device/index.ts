export { nativeDocumentPicker } from './documentPicker';
export { nativeFileStore } from './files';
export { libraryImagePicker, nativeImageResizer } from './images';
export { NativeDateTimePicker } from './NativeDateTimePicker';
export { createLocalPushService } from './pushService';
export { createNativeStorage } from './storage';
export {
  appStateMonitor,
  createNetworkMonitor,
  getDeviceInfo,
  linkService,
  localeProvider,
  shareService,
} from './system';
export { keychainTokenStore } from './tokenStore';
