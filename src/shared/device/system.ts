import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform, Share } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type {
  AppStateMonitor,
  DeviceInfo,
  LinkService,
  LocaleProvider,
  NetworkMonitor,
  ShareService,
} from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo would otherwise poll a Google host. The app's own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}

/** iOS is `inactive` under a system prompt or the app switcher, where the app is still visible. */
export const appStateMonitor: AppStateMonitor = {
  isActive: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(status !== 'background'),
    );
    return () => subscription.remove();
  },
};

export const localeProvider: LocaleProvider = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};

export function getDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
  };
}

export const shareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const linkService: LinkService = {
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openAppSettings: () => Linking.openSettings(),
};
