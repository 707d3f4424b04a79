import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { appStateMonitor, createNetworkMonitor, linkService } from '../system';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-localize', () => ({}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('app state %s is reported as isActive %s', (status, isActive) => {
  const listener = jest.fn();
  appStateMonitor.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledWith(isActive);
});

test('a URL that no app handles is reported as false', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('No activity found'));

  expect(await linkService.openUrl('tel:025550100')).toBe(false);
});
