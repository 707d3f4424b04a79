import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../shared/api';
import { findListedItem, queryKeys, usePagedQuery } from '../../shared/query';
import { useBuilding } from '../../shared/session';
import {
  isUnsent,
  useQueuedItem,
  useQueuedItems,
} from '../../shared/writeQueue';
import type { Comment, Post } from './types';

const COMMENT_PAGE_SIZE = 100;
const NO_COMMENTS: Comment[] = [];

/** Returns the feed, or the results of `search`, with the queued writes applied. */
export function usePosts(search: string) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { query, items } = usePagedQuery({
    queryKey: queryKeys.post(buildingId, 'list', search),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/posts', {
        path: { buildingId },
        query: { cursor, search: search || undefined },
        signal,
      }),
    keepsPreviousItems: true,
    meta: { isPersisted: search === '' },
  });
  const posts = useQueuedItems<Post>('post', items, { position: 'start' });
  return {
    query,
    posts: search === '' ? posts : posts.filter(post => !isUnsent(post)),
  };
}

/** Returns the state of one post with its queued writes applied, even if it is still unsent. */
export function usePost(postId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { buildingId } = useBuilding();
  const isLocal = isUnsent(useQueuedItem<Post>('post', postId, undefined));
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: queryKeys.post(buildingId, 'detail', postId),
    queryFn: ({ signal }) =>
      api.get('/buildings/{buildingId}/posts/{id}', {
        path: { buildingId, id: postId },
        signal,
      }),
    initialData: () =>
      findListedItem<Post>(
        queryClient,
        queryKeys.post(buildingId, 'list'),
        postId,
      ),
    initialDataUpdatedAt: 0,
    enabled: !isLocal,
  });
  return {
    data: useQueuedItem<Post>('post', postId, data),
    error: isLocal ? null : error,
    isPaused,
    refetch,
  };
}

export function useComments(postId: string, isPostUnsent: boolean) {
  const api = useApi();
  const { buildingId } = useBuilding();
  const { query, items } = usePagedQuery({
    queryKey: queryKeys.comment(buildingId, 'list', postId),
    fetchPage: (cursor, signal) =>
      api.get('/buildings/{buildingId}/posts/{id}/comments', {
        path: { buildingId, id: postId },
        query: { cursor, limit: COMMENT_PAGE_SIZE },
        signal,
      }),
    enabled: !isPostUnsent,
  });
  const comments = useQueuedItems<Comment>('comment', items, {
    position: 'end',
    parentId: postId,
  });
  return { query, comments };
}

/** Returns the comments that the server refused, on any post. */
export function useFailedComments() {
  const comments = useQueuedItems('comment', NO_COMMENTS, {
    position: 'start',
    addsEditedItems: true,
  });
  return comments.filter(comment => comment.queuedWrite?.status === 'failed');
}
