import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useApi, type Schemas } from '../../shared/api';
import { useAssertOnline } from '../../shared/offline';
import { queryKeys, useInvalidate, usePagedQuery } from '../../shared/query';
import { useBuilding } from '../../shared/session';
import type { Notice, NoticeType } from './noticeTypes';

const LIST_PATH = '/buildings/{buildingId}/notices';
const NOTICE_PATH = '/buildings/{buildingId}/notices/{id}';

/** Members' reads send no socket event, so an open readership card polls. */
const READERSHIP_REFETCH_INTERVAL_MS = 15_000;

interface NoticeFilter {
  status?: Schemas['NoticeStatus'];
  type?: NoticeType;
  search?: string;
}

export function useNoticeList(filter: NoticeFilter) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return usePagedQuery({
    queryKey: queryKeys.notice(buildingId, 'list', filter),
    fetchPage: (cursor, signal) =>
      api.get(LIST_PATH, {
        path: { buildingId },
        query: { ...filter, cursor },
        signal,
      }),
    keepsPreviousItems: true,
    meta: { isPersisted: !filter.search },
  });
}

/** Until the notice has loaded, `data` is its copy from a list, whose body may be truncated. */
export function useNotice(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: queryKeys.notice(buildingId, 'detail', id),
    queryFn: ({ signal }) =>
      api.get(NOTICE_PATH, { path: { buildingId, id }, signal }),
  });

  function findListedNotice(): Notice | undefined {
    return queryClient
      .getQueriesData<InfiniteData<{ items: Notice[] }>>({
        queryKey: queryKeys.notice(buildingId, 'list'),
      })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap(page => page.items)
      .find(notice => notice.id === id);
  }

  return { data: data ?? findListedNotice(), error, isPaused, refetch };
}

/** Bypasses the cache, so that a form never starts from an outdated or truncated copy. */
export function useEditableNotice(id: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useQuery({
    queryKey: queryKeys.notice(buildingId, 'editable', id),
    queryFn: ({ signal }) =>
      api.get(NOTICE_PATH, { path: { buildingId, id }, signal }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useUnreadNoticeCount(): number {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { data } = useQuery({
    queryKey: queryKeys.notice(buildingId, 'unreadCount'),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/notices/unread-count', {
        path: { buildingId },
        signal,
      }),
  });
  return data?.count ?? 0;
}

export function useNoticeReadership(id: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useQuery({
    queryKey: queryKeys.notice(buildingId, 'readership', id),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/notices/{id}/readership', {
        path: { buildingId, id },
        signal,
      }),
    staleTime: 0,
    refetchInterval: READERSHIP_REFETCH_INTERVAL_MS,
  });
}

/** Notice writes are never queued. The mutation settles without waiting for the lists to reload. */
function useNoticeMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<Result>,
) {
  const assertOnline = useAssertOnline();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (variables: Variables) => {
      assertOnline();
      return sendRequest(variables);
    },
    onSuccess: () => {
      invalidate('notice');
    },
  });
}

export function useCreateNotice() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useNoticeMutation((body: Schemas['CreateNoticeRequest']) =>
    api.post(LIST_PATH, { path: { buildingId }, body }),
  );
}

export function useUpdateNotice() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useNoticeMutation(
    ({ id, ...body }: Schemas['UpdateNoticeRequest'] & { id: string }) =>
      api.patch(NOTICE_PATH, { path: { buildingId, id }, body }),
  );
}

export function useDeleteNotice() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useNoticeMutation((id: string) =>
    api.delete(NOTICE_PATH, { path: { buildingId, id } }),
  );
}

export function useMarkNoticeRead() {
  const api = useApi();
  const { buildingId } = useBuilding();
  return useNoticeMutation((id: string) =>
    api.put('/buildings/{buildingId}/notices/{id}/read', {
      path: { buildingId, id },
    }),
  );
}
