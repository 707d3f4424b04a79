import { Platform } from 'react-native';
import { getUniqueId } from 'react-native-device-info';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { z } from 'zod';
import type { PushPayload, PushPermission, PushService } from '../services';

type PushHandler = (payload: PushPayload) => void;

const payloadSchema = z.object({
  id: z.string(),
  type: z.enum(['notice', 'vote', 'message']),
  title: z.string(),
});

function toPermission({
  authorizationStatus,
}: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

function addHandler(handlers: Set<PushHandler>, handler: PushHandler) {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

/** Shows the pushes that arrive over the app's socket as local notifications. Call it once, at start-up. */
export function createLocalPushService(): PushService {
  const messageHandlers = new Set<PushHandler>();
  const openHandlers = new Set<PushHandler>();
  // A tap can start the app, long before a handler exists.
  let undeliveredPayload: PushPayload | undefined;

  function reportOpened(notification: Notification | undefined) {
    const payload = payloadSchema.safeParse(notification?.data).data;
    if (payload && openHandlers.size === 0) {
      undeliveredPayload = payload;
    } else if (payload) {
      openHandlers.forEach(handler => handler(payload));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportOpened(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports a launching tap as an event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => reportOpened(initial?.notification));
  }

  return {
    register: async () =>
      toPermission(await notifee.requestPermission()) === 'granted'
        ? getUniqueId()
        : null,

    getPermission: async () =>
      toPermission(await notifee.getNotificationSettings()),

    async display(payload, categoryName) {
      const channelId = await notifee.createChannel({
        id: payload.type,
        name: categoryName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        // A second push about one item replaces the first.
        id: `${payload.type}:${payload.id}`,
        title: payload.title,
        body: categoryName,
        data: { ...payload },
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default', threadId: payload.type },
      });
      messageHandlers.forEach(handler => handler(payload));
    },

    onMessage: handler => addHandler(messageHandlers, handler),

    onOpen(handler) {
      if (undeliveredPayload) {
        handler(undeliveredPayload);
        undeliveredPayload = undefined;
      }
      return addHandler(openHandlers, handler);
    },

    dismissAll: () => notifee.cancelAllNotifications(),
  };
}
