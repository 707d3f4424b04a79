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
    const thread = queryClient.getQueryState<Message[]>(threadKey);
    const isCurrent = thread?.fetchStatus === 'idle' && !thread.isInvalidated;
    if (
      isCurrent &&
      thread.data &&
      sequence === getNewestSequence(thread.data) + 1
    ) {
      queryClient.setQueryData(threadKey, [message, ...thread.data]);
    } else {
      void refetch(threadKey);
    }
    void refetch(conversationKeys.summaries(buildingId));
  });

  useSocketEvent('read:update', ({ buildingId }) => {
    void refetch(conversationKeys.summaries(buildingId));
  });
}
