import {
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { ApiError, useApi, type Schemas } from '../../shared/api';
import { useAssertOnline } from '../../shared/offline';
import { queryKeys, useInvalidate, usePagedQuery } from '../../shared/query';
import { useBuilding } from '../../shared/session';

export type Turn = Schemas['AssistantTurn'];
type History = InfiniteData<Schemas['AssistantHistory'], string | null>;

const LIMIT_REACHED_STATUS = 429;

export function useTurns() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return usePagedQuery({
    queryKey: queryKeys.assistant(buildingId),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/assistant-turns', {
        path: { buildingId },
        query: { cursor },
        signal,
      }),
  });
}

function prependAnswer(
  history: History | undefined,
  { quota, ...turn }: Schemas['AssistantAnswer'],
): History {
  const [firstPage, ...laterPages] = history?.pages ?? [];
  const earlierTurns = firstPage?.items.filter(({ id }) => id !== turn.id);
  return {
    pageParams: history?.pageParams ?? [null],
    pages: [
      {
        items: [turn, ...(earlierTurns ?? [])],
        nextCursor: firstPage?.nextCursor ?? null,
        quota,
      },
      ...laterPages,
    ],
  };
}

export function useAskMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  const assertOnline = useAssertOnline();
  const { buildingId } = useBuilding();
  const queryKey = queryKeys.assistant(buildingId);

  return useMutation({
    mutationFn(question: string) {
      assertOnline();
      return api.post('/assistant', { body: { buildingId, question } });
    },
    async onSuccess(answer) {
      // A history request that began before the answer would replace it.
      await queryClient.cancelQueries({ queryKey });
      const history = queryClient.getQueryData<History>(queryKey);
      queryClient.setQueryData(queryKey, prependAnswer(history, answer));
      if (!history) {
        await invalidate('assistant');
      }
    },
    async onError(error) {
      if (error instanceof ApiError && error.status === LIMIT_REACHED_STATUS) {
        await invalidate('assistant');
      }
    },
  });
}
