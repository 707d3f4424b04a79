import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { BiometricPrompt, TokenStore, UnlockResult } from '../services';

const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } =
  Keychain;

const USERNAME = 'session';
const PLAIN_ITEM = { service: 'app.madang.session' };
const PROTECTED_ITEM = { service: 'app.madang.session.biometric' };

function getProtectedOptions({ title, cancelLabel }: BiometricPrompt) {
  return {
    ...PROTECTED_ITEM,
    // A face or fingerprint enrolled later cannot read the token.
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

function classifyPromptError(
  error: unknown,
): Exclude<UnlockResult['status'], 'unlocked'> {
  switch ((error as { code?: string }).code) {
    case ERROR_CODE.AUTH_CANCELED:
    case ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED:
      return 'canceled';
    case ERROR_CODE.BIOMETRIC_TIMEOUT:
    case ERROR_CODE.BIOMETRIC_VENDOR_ERROR:
      return 'failed';
    case ERROR_CODE.AUTH_ERROR:
      // iOS reports this only after its own prompt has used up every attempt.
      return Platform.OS === 'ios' ? 'unavailable' : 'failed';
    default:
      return 'unavailable';
  }
}

export const keychainTokenStore: TokenStore = {
  async getBiometryType() {
    const type = await Keychain.getSupportedBiometryType();
    if (type === null) {
      return null;
    }
    return type === BIOMETRY_TYPE.TOUCH_ID || type === BIOMETRY_TYPE.FINGERPRINT
      ? 'fingerprint'
      : 'face';
  },

  async readToken() {
    const credentials = await Keychain.getGenericPassword(PLAIN_ITEM);
    return credentials ? credentials.password : null;
  },

  hasProtectedToken: () => Keychain.hasGenericPassword(PROTECTED_ITEM),

  async unlockToken(prompt) {
    try {
      const credentials = await Keychain.getGenericPassword(
        getProtectedOptions(prompt),
      );
      return credentials
        ? { status: 'unlocked', token: credentials.password }
        : { status: 'unavailable' };
    } catch (error) {
      return { status: classifyPromptError(error) };
    }
  },

  async saveToken(token) {
    await Keychain.setGenericPassword(USERNAME, token, {
      ...PLAIN_ITEM,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await Keychain.resetGenericPassword(PROTECTED_ITEM);
  },

  async saveProtectedToken(token, prompt) {
    const options = getProtectedOptions(prompt);
    try {
      await Keychain.setGenericPassword(USERNAME, token, {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM,
      });
      // Android prompts on write. iOS prompts only on read, which also requests the Face ID permission.
      if (Platform.OS === 'ios') {
        await Keychain.getGenericPassword(options);
      }
    } catch {
      await Keychain.resetGenericPassword(PROTECTED_ITEM);
      return false;
    }
    await Keychain.resetGenericPassword(PLAIN_ITEM);
    return true;
  },

  async clear() {
    await Keychain.resetGenericPassword(PLAIN_ITEM);
    await Keychain.resetGenericPassword(PROTECTED_ITEM);
  },
};
