import type { KeyValueStorage, PushPayload } from '../../src/shared/services';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  APP_STORAGE_PREFIX,
  DEVICE_STORAGE_KEY,
  TOKEN_COOKIE_NAME,
} from './protocol';

const BANNER_DURATION_MS = 5_000;

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(APP_STORAGE_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(APP_STORAGE_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(APP_STORAGE_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(APP_STORAGE_PREFIX))
      .map(key => key.slice(APP_STORAGE_PREFIX.length)),
};

function saveDevice({ state }: FakeDevice): void {
  const persistentState = {
    ...state,
    imagePickerResult: null,
    documentPickerResult: null,
  };
  localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(persistentState));
  document.cookie = `${TOKEN_COOKIE_NAME}=${state.token ?? state.protectedToken ?? ''}; path=/; SameSite=Strict`;
}

function showNotificationBanner(
  device: FakeDevice,
  payload: PushPayload,
): void {
  const banner = Object.assign(document.createElement('button'), {
    className: 'notification',
    textContent: payload.title,
  });
  banner.addEventListener('click', () => {
    banner.remove();
    device.update({ openedNotification: payload });
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Returns a fake device that survives a reload and follows the browser's connection. */
export function createBrowserDevice(): FakeDevice {
  const device = new FakeDevice({
    languageTag: navigator.language,
    ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
  });
  saveDevice(device);
  device.subscribe(() => saveDevice(device));
  window.addEventListener('online', () => device.update({ isOnline: true }));
  window.addEventListener('offline', () => device.update({ isOnline: false }));

  // Browser tests read the tray from the device state, and a banner would cover the controls.
  if (!navigator.webdriver) {
    device.update({ isOnline: navigator.onLine });
    device.watch('notifications', notifications =>
      notifications
        .slice(-1)
        .forEach(payload => showNotificationBanner(device, payload)),
    );
  }
  return device;
}
