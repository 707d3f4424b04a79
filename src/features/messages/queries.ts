import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../shared/api';
import { queryKeys, usePagedQuery, type Page } from '../../shared/query';
import { useBuilding } from '../../shared/session';
import {
  getNewestSequence,
  getOldestSequence,
  mergeMessages,
} from './threadCache';
import type { Conversation, Message } from './types';

const PAGE_SIZE = 50;
const MAX_PERSISTED_MESSAGES = 100;

export const conversationKeys = {
  /** Matches every query that a new message or a read marker changes, except the threads. */
  summaries: (buildingId: string, ...rest: string[]) =>
    queryKeys.conversation(buildingId, 'summary', ...rest),
  draft: (buildingId: string, conversationId: string) =>
    queryKeys.conversation(buildingId, 'draft', conversationId),
  thread: (buildingId: string, conversationId: string) =>
    queryKeys.conversation(buildingId, 'thread', conversationId),
};

function findListedConversation(
  queryClient: QueryClient,
  buildingId: string,
  isMatch: (conversation: Conversation) => boolean,
): Conversation | undefined {
  return queryClient
    .getQueryData<InfiniteData<Page<Conversation>>>(
      conversationKeys.summaries(buildingId, 'list'),
    )
    ?.pages.flatMap(page => page.items)
    .find(isMatch);
}

export function useConversations() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return usePagedQuery({
    queryKey: conversationKeys.summaries(buildingId, 'list'),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/conversations', {
        path: { buildingId },
        query: { cursor },
        signal,
      }),
  });
}

export function useUnreadMessageCount(): number {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { data } = useQuery({
    queryKey: conversationKeys.summaries(buildingId, 'unread'),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/conversations/unread-count', {
        path: { buildingId },
        signal,
      }),
  });
  return data?.count ?? 0;
}

/** Uses the list's copy while that is the newer one, so that a listed conversation opens at once and offline. */
export function useConversation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  const listed = findListedConversation(
    queryClient,
    buildingId,
    item => item.id === id,
  );
  const query = useQuery({
    queryKey: conversationKeys.summaries(buildingId, 'detail', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/conversations/{id}', {
        path: { buildingId, id },
        signal,
      }),
    initialData: listed,
    initialDataUpdatedAt: 0,
  });
  const isListedNewer =
    (listed?.lastMessage?.sequence ?? 0) >
    (query.data?.lastMessage?.sequence ?? 0);
  return { query, conversation: isListedNewer ? listed : query.data };
}

/** Returns the id of the conversation with `userId`. The request is idempotent, so it runs as a query. */
export function useConversationIdForUser(userId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  return useQuery({
    queryKey: queryKeys.conversation(buildingId, 'idForUser', userId),
    queryFn: async ({ signal }) => {
      const conversation = await api.post(
        '/buildings/{buildingId}/conversations',
        { path: { buildingId }, body: { userId }, signal },
      );
      queryClient.setQueryData(
        conversationKeys.summaries(buildingId, 'detail', conversation.id),
        conversation,
      );
      return conversation.id;
    },
    initialData: () =>
      findListedConversation(
        queryClient,
        buildingId,
        item => item.peer.userId === userId,
      )?.id,
    staleTime: 'static',
  });
}

/** Messages never change, so a refetch asks only for those after the newest cached one. */
export function useMessages(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  const queryKey = conversationKeys.thread(buildingId, id);
  const getCachedMessages = () => queryClient.getQueryData<Message[]>(queryKey);

  async function fetchMessages(
    range: { afterSequence: number } | { beforeSequence: number },
    signal?: AbortSignal,
  ) {
    const page = await api.get(
      '/buildings/{buildingId}/conversations/{id}/messages',
      {
        path: { buildingId, id },
        query: { ...range, limit: PAGE_SIZE },
        signal,
      },
    );
    return mergeMessages(getCachedMessages() ?? [], page.items);
  }

  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      fetchMessages(
        { afterSequence: getNewestSequence(getCachedMessages()) },
        signal,
      ),
    // Structural sharing compares by index, so it would copy every message when one is prepended.
    structuralSharing: false,
    meta: { maxPersistedItems: MAX_PERSISTED_MESSAGES },
  });

  const historyMutation = useMutation({
    mutationFn: async () => {
      const beforeSequence = getOldestSequence(getCachedMessages());
      queryClient.setQueryData(
        queryKey,
        await fetchMessages({ beforeSequence }),
      );
    },
  });

  return { query, historyMutation };
}

export function useSetBlocked() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  return useMutation({
    mutationFn: ({
      userId,
      isBlocked,
    }: {
      userId: string;
      isBlocked: boolean;
    }) =>
      isBlocked
        ? api.put('/buildings/{buildingId}/blocks/{id}', {
            path: { buildingId, id: userId },
          })
        : api.delete('/buildings/{buildingId}/blocks/{id}', {
            path: { buildingId, id: userId },
          }),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: conversationKeys.summaries(buildingId),
      }),
  });
}
