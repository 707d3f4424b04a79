import { v4 as createUuid } from 'uuid';
import type { PushService } from '../../src/shared/services';
import type { FakeDevice } from './FakeDevice';

export function createFakePushService(device: FakeDevice): PushService {
  const deviceToken = createUuid();

  return {
    register: async () =>
      device.state.pushPermission === 'granted' ? deviceToken : null,
    getPermission: async () => device.state.pushPermission,
    async display(payload) {
      if (device.state.pushPermission === 'granted') {
        device.update({
          notifications: [...device.state.notifications, payload],
        });
      }
    },
    onMessage: handler =>
      device.watch('notifications', notifications => {
        const latestPayload = notifications.at(-1);
        if (latestPayload) {
          handler(latestPayload);
        }
      }),
    onOpen(handler) {
      function deliverOpenedNotification() {
        const payload = device.state.openedNotification;
        if (payload) {
          device.update({ openedNotification: null });
          handler(payload);
        }
      }
      deliverOpenedNotification();
      return device.subscribe(deliverOpenedNotification);
    },
    dismissAll: async () => device.update({ notifications: [] }),
  };
}
