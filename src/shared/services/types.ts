import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type BiometryType = 'face' | 'fingerprint';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type UnlockResult =
  | { status: 'unlocked'; token: string }
  /** `unavailable` covers a lockout, a missing token and a changed enrollment. */
  | { status: 'failed' | 'canceled' | 'unavailable' };

/** Holds one session token in the keychain, either plain or behind biometrics. */
export interface TokenStore {
  /** Returns null when the device has no usable biometric enrollment. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Returns the plain token. Never shows a prompt. */
  readToken(): Promise<string | null>;
  hasProtectedToken(): Promise<boolean>;
  unlockToken(prompt: BiometricPrompt): Promise<UnlockResult>;
  /** Stores a plain token and removes the protected one. */
  saveToken(token: string): Promise<void>;
  /** Stores a protected token and removes the plain one. Returns false, with no change, if the prompt does not succeed. */
  saveProtectedToken(token: string, prompt: BiometricPrompt): Promise<boolean>;
  clear(): Promise<void>;
}

export interface PushPayload {
  id: string;
  type: 'notice' | 'vote' | 'message';
  title: string;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Requests permission and returns the device token, or null if permission is denied. */
  register(): Promise<string | null>;
  getPermission(): Promise<PushPermission>;
  /** Shows `payload`, received over the socket, as an OS notification. */
  display(payload: PushPayload, categoryName: string): Promise<void>;
  onMessage(handler: (payload: PushPayload) => void): Unsubscribe;
  /** Also reports the notification that launched the app. */
  onOpen(handler: (payload: PushPayload) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

/** A file on the device. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

export type PickImagesResult =
  | { status: 'picked'; images: LocalImage[] }
  | { status: 'canceled' | 'denied' | 'failed' };

export interface ImagePicker {
  /** The picked files are temporary; see `FileStore.persistFile`. */
  pickImages(options: { selectionLimit: number }): Promise<PickImagesResult>;
}

export interface ImageResizer {
  /** Re-encodes as JPEG without metadata, scaled down to at most `maxDimension` pixels a side. */
  resizeImage(image: LocalImage, maxDimension: number): Promise<LocalImage>;
}

export interface FileStore {
  /** Copies a temporary file to storage that survives a restart, and returns the copy's URI. */
  persistFile(uri: string): Promise<string>;
  hasFile(uri: string): Promise<boolean>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Adds `file` to a multipart body under `fieldName`. */
  appendToForm(
    form: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void>;
}

export type PickDocumentResult =
  { status: 'picked'; file: LocalFile } | { status: 'canceled' | 'failed' };

export interface DocumentPicker {
  /** Picks one CSV or XLSX file. */
  pickSpreadsheet(): Promise<PickDocumentResult>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface LocaleProvider {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  appVersion: string;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
}

export interface LinkService {
  /** Opens a `tel:`, `mailto:` or `https:` URL. Returns false if no app handles it. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read and returned in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Called when Android's dialog closes, after `onChange` if a value was chosen. The caller then unmounts the picker. */
  onClose(): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  apiBaseUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  push: PushService;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  files: FileStore;
  documentPicker: DocumentPicker;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  locale: LocaleProvider;
  deviceInfo: DeviceInfo;
  share: ShareService;
  links: LinkService;
  /** Open while mounted: an inline picker on iOS, a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
