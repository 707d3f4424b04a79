import type {
  BiometryType,
  PickDocumentResult,
  PickImagesResult,
  PushPayload,
  PushPermission,
  Unsubscribe,
} from '../../src/shared/services';

export interface DeviceState {
  isOnline: boolean;
  isAppActive: boolean;
  languageTag: string;
  token: string | null;
  protectedToken: string | null;
  biometryType: BiometryType | null;
  /** Outcomes of the next biometric prompts. A prompt succeeds when the list is empty. */
  biometricResults: ('failed' | 'canceled' | 'unavailable')[];
  pushPermission: PushPermission;
  /** The notifications in the OS tray. */
  notifications: PushPayload[];
  /** A tapped notification that the app has not received yet. */
  openedNotification: PushPayload | null;
  imagePickerResult: PickImagesResult | null;
  documentPickerResult: PickDocumentResult | null;
  sharedTexts: string[];
  openedUrls: string[];
}

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  isAppActive: true,
  languageTag: 'en-US',
  token: null,
  protectedToken: null,
  biometryType: 'face',
  biometricResults: [],
  pushPermission: 'granted',
  notifications: [],
  openedNotification: null,
  imagePickerResult: null,
  documentPickerResult: null,
  sharedTexts: [],
  openedUrls: [],
};

/** The scriptable state behind the fake services. Tests read `state` and call `update`. */
export class FakeDevice {
  state: DeviceState;
  private readonly listeners = new Set<() => void>();

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = { ...DEFAULT_STATE, ...initialState };
  }

  update(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    [...this.listeners].forEach(listener => listener());
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Calls `listener` each time the value of `key` changes. */
  watch<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
  ): Unsubscribe {
    let previousValue = this.state[key];
    return this.subscribe(() => {
      if (this.state[key] !== previousValue) {
        previousValue = this.state[key];
        listener(previousValue);
      }
    });
  }
}
