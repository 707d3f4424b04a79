import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useSocketEvent } from '../../../shared/api';
import { conversationKeys } from '../queries';
import { getNewestSequence } from '../threadCache';
import type { Message } from '../types';

/** Applies the socket's message events to the cache. Mount it once per session. */
export function useMessageEvents(): void {
  const queryClient = useQueryClient();

  // Invalidation alone reuses a first fetch that is in flight, whose response may predate the event.
  async function refetch(queryKey: QueryKey) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  useSocketEvent('message:new', message => {
    const { buildingId, conversationId, sequence } = message;
    const threadKey = conversationKeys.thread(buildingId, conversationId);
    const messages = queryClient.getQueryData<Message[]>(threadKey);
    const nextSequence = getNewestSequence(messages) + 1;
    if (!messages || sequence > nextSequence) {
      void refetch(threadKey);
    } else if (sequence === nextSequence) {
      queryClient.setQueryData(threadKey, [message, ...messages]);
    }
    void refetch(conversationKeys.summaries(buildingId));
  });

  useSocketEvent('read:update', ({ buildingId }) => {
    void refetch(conversationKeys.summaries(buildingId));
  });
}
