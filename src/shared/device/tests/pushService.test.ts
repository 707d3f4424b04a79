import { Platform } from 'react-native';
import notifeeModule, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createLocalPushService } from '../pushService';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'device-id',
}));

const notifee = jest.mocked(notifeeModule);
const PAYLOAD = {
  id: 'notice-id',
  type: 'notice',
  title: 'Water shut-off',
} as const;

afterEach(() => {
  jest.clearAllMocks();
});

function emitBackgroundEvent(type: EventType, data: Record<string, string>) {
  return notifee.onBackgroundEvent.mock.lastCall?.[0]({
    type,
    detail: { notification: { data } },
  });
}

test.each([
  [AuthorizationStatus.AUTHORIZED, 'device-id'],
  [AuthorizationStatus.PROVISIONAL, 'device-id'],
  [AuthorizationStatus.DENIED, null],
])(
  'authorization status %s registers the token %s',
  async (authorizationStatus, expectedToken) => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus,
    } as NotificationSettings);

    expect(await createLocalPushService().register()).toBe(expectedToken);
  },
);

test('a notification carries the title and the payload', async () => {
  await createLocalPushService().display(PAYLOAD, 'Notice');

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: PAYLOAD.title, data: PAYLOAD }),
  );
});

test('a tap before any handler exists reaches the first handler only', async () => {
  const push = createLocalPushService();
  const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];

  await emitBackgroundEvent(EventType.PRESS, PAYLOAD);
  push.onOpen(firstHandler);
  push.onOpen(secondHandler);

  expect(firstHandler.mock.calls).toEqual([[PAYLOAD]]);
  expect(secondHandler).not.toHaveBeenCalled();
});

test.each([
  ['a dismissal', EventType.DISMISSED, PAYLOAD],
  ['a tap with unknown data', EventType.PRESS, { type: 'other' }],
])('%s opens nothing', async (_description, type, data) => {
  const handler = jest.fn();
  createLocalPushService().onOpen(handler);

  await emitBackgroundEvent(type, data);

  expect(handler).not.toHaveBeenCalled();
});

test('on Android, the notification that launched the app is opened', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: PAYLOAD },
    pressAction: { id: 'default' },
  });

  const push = createLocalPushService();
  platform.restore();

  expect(await new Promise(resolve => push.onOpen(resolve))).toEqual(PAYLOAD);
});
