import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSocketEvent } from '../../../shared/api';
import { useTranslation } from '../../../shared/i18n';
import { navigationRef } from '../../../shared/navigation';
import { useServices, type PushPayload } from '../../../shared/services';

const RESOURCE_BY_PUSH_TYPE = {
  notice: 'notice',
  vote: 'vote',
  message: 'conversation',
} as const;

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
  const queryClient = useQueryClient();

  // The screen that a tap opens must refetch, even if the socket missed the change.
  useEffect(
    () =>
      push.onMessage(({ type }) =>
        queryClient.invalidateQueries({
          queryKey: [RESOURCE_BY_PUSH_TYPE[type]],
          refetchType: 'none',
        }),
      ),
    [push, queryClient],
  );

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
