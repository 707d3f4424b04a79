import { useSocketEvent } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { navigationRef } from '../../../shared/navigation';
import { useServices, type PushPayload } from '../../../shared/services';

function isConversationOnScreen({ type, id }: PushPayload): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  return (
    type === 'message' &&
    route?.name === 'Conversation' &&
    Object.values(route.params ?? {}).includes(id)
  );
}

/** Shows each push from the socket as an OS notification. */
export function usePushDelivery(): void {
  const { t } = useTranslation('push');
  const { push, appState } = useServices();

  // An unacknowledged urgent notice or vote goes out by email, so only a push that the user can see is acknowledged.
  async function deliverPush(payload: PushPayload, acknowledge: () => void) {
    if (appState.isActive() && isConversationOnScreen(payload)) {
      acknowledge();
    } else if ((await push.getPermission()) === 'granted') {
      await push.display(payload, t(`channels.${payload.type}`));
      acknowledge();
    }
  }

  useSocketEvent('push:new', (payload, acknowledge) => {
    deliverPush(payload, acknowledge).catch(error =>
      console.warn('Failed to display a push', error),
    );
  });
}
