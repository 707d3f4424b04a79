import type { TokenStore } from '../../src/shared/services';
import type { FakeDevice } from './FakeDevice';

export function createFakeTokenStore(device: FakeDevice): TokenStore {
  function takePromptFailure() {
    const [failure, ...biometricResults] = device.state.biometricResults;
    device.update({ biometricResults });
    return failure;
  }

  return {
    getBiometryType: async () => device.state.biometryType,
    readToken: async () => device.state.token,
    hasProtectedToken: async () => device.state.protectedToken !== null,
    async unlockToken() {
      const failure = takePromptFailure();
      const token = device.state.protectedToken;
      return failure || !token
        ? { status: failure ?? 'unavailable' }
        : { status: 'unlocked', token };
    },
    saveToken: async token => device.update({ token, protectedToken: null }),
    async saveProtectedToken(token) {
      if (takePromptFailure()) {
        return false;
      }
      device.update({ token: null, protectedToken: token });
      return true;
    },
    clear: async () => device.update({ token: null, protectedToken: null }),
  };
}
