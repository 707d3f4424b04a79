import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { keychainTokenStore } from '../tokenStore';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };
const PLAIN_ITEM = { service: 'app.madang.session' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['ios', 'E_AUTH_CANCELED', 'canceled'],
  ['ios', 'E_AUTH_INTERACTION_NOT_ALLOWED', 'canceled'],
  ['ios', 'E_AUTH_ERROR', 'unavailable'],
  ['android', 'E_AUTH_ERROR', 'failed'],
  ['android', 'E_BIOMETRIC_TIMEOUT', 'failed'],
  ['android', 'E_BIOMETRIC_LOCKOUT', 'unavailable'],
  ['android', 'E_BIOMETRIC_LOCKOUT_PERMANENT', 'unavailable'],
  ['android', 'E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
  ['android', 'E_AUTH_INVALIDATED', 'unavailable'],
] as const)('on %s, %s is reported as %s', async (platform, code, status) => {
  jest.replaceProperty(Platform, 'OS', platform);
  keychain.getGenericPassword.mockRejectedValue({ code });

  expect(await keychainTokenStore.unlockToken(PROMPT)).toEqual({ status });
});

test('a missing item is reported as unavailable', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keychainTokenStore.unlockToken(PROMPT)).toEqual({
    status: 'unavailable',
  });
});

test.each([
  [Keychain.BIOMETRY_TYPE.FACE_ID, 'face'],
  [Keychain.BIOMETRY_TYPE.TOUCH_ID, 'fingerprint'],
  [Keychain.BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
  [null, null],
])('biometry type %s maps to %s', async (nativeType, expectedType) => {
  keychain.getSupportedBiometryType.mockResolvedValue(nativeType);

  expect(await keychainTokenStore.getBiometryType()).toBe(expectedType);
});

test('protecting the token binds it to the current enrollment and removes the plain copy', async () => {
  expect(await keychainTokenStore.saveProtectedToken('token', PROMPT)).toBe(
    true,
  );

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({ accessControl: 'BiometryCurrentSet' }),
  );
  expect(keychain.resetGenericPassword).toHaveBeenCalledWith(PLAIN_ITEM);
});

test('a canceled prompt keeps the plain token', async () => {
  keychain.getGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  expect(await keychainTokenStore.saveProtectedToken('token', PROMPT)).toBe(
    false,
  );

  expect(keychain.resetGenericPassword).not.toHaveBeenCalledWith(PLAIN_ITEM);
});
