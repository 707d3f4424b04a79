import type { ImageAttachment } from '../../../shared/images';
import { useBuilding, useSession } from '../../../shared/session';
import {
  createClientId,
  isUnsent,
  useWriteQueue,
  type Queued,
} from '../../../shared/writeQueue';
import type { Comment, Post } from '../types';

export interface PostDraft {
  body: string;
  images: ImageAttachment[];
}

/** Returns a function that builds the fields that a new post and a new comment share. */
function useNewItemBuilder() {
  const { user } = useSession();
  const { isManager } = useBuilding();
  return (body: string) => ({
    id: createClientId(),
    authorId: user.id,
    authorName: user.name,
    authorCompanyName: null,
    isAuthorManager: isManager,
    body,
    status: 'visible' as const,
    createdAt: new Date().toISOString(),
    editedAt: null,
  });
}

/** Nobody has read an unsent item, so changing it does not mark it as edited. */
function buildEditPreview<Item extends Post | Comment>(
  item: Queued<Item>,
  body: string,
): Item {
  return {
    ...item,
    body,
    editedAt: isUnsent(item) ? null : new Date().toISOString(),
    queuedWrite: undefined,
    hasUnsentCreate: undefined,
  };
}

/** Each function resolves once its write is in the offline queue. */
export function usePostWrites() {
  const { buildingId } = useBuilding();
  const { enqueue } = useWriteQueue<Post>('post');
  const buildNewItem = useNewItemBuilder();

  function createPost({ body, images }: PostDraft) {
    const preview = {
      ...buildNewItem(body),
      buildingId,
      images: [],
      commentCount: 0,
    };
    return enqueue({
      operation: 'create',
      itemId: preview.id,
      request: {
        method: 'post',
        path: '/buildings/{buildingId}/posts',
        params: { buildingId },
        body: { id: preview.id, body },
      },
      preview,
      images,
    });
  }

  function updatePost(post: Queued<Post>, { body, images }: PostDraft) {
    return enqueue({
      operation: 'update',
      itemId: post.id,
      request: {
        method: 'patch',
        path: '/buildings/{buildingId}/posts/{id}',
        params: { buildingId, id: post.id },
        body: { body },
      },
      preview: buildEditPreview(post, body),
      images,
    });
  }

  function deletePost({ id }: Post) {
    return enqueue({
      operation: 'delete',
      itemId: id,
      request: {
        method: 'delete',
        path: '/buildings/{buildingId}/posts/{id}',
        params: { buildingId, id },
      },
    });
  }

  return { createPost, updatePost, deletePost };
}

/** Each function resolves once its write is in the offline queue. */
export function useCommentWrites(postId: string) {
  const { buildingId } = useBuilding();
  const { enqueue } = useWriteQueue<Comment>('comment');
  const buildNewItem = useNewItemBuilder();

  function createComment(body: string) {
    const preview = { ...buildNewItem(body), postId };
    return enqueue({
      operation: 'create',
      itemId: preview.id,
      parentId: postId,
      request: {
        method: 'post',
        path: '/buildings/{buildingId}/posts/{id}/comments',
        params: { buildingId, id: postId },
        body: { id: preview.id, body },
      },
      preview,
    });
  }

  function updateComment(comment: Queued<Comment>, body: string) {
    return enqueue({
      operation: 'update',
      itemId: comment.id,
      parentId: postId,
      request: {
        method: 'patch',
        path: '/buildings/{buildingId}/comments/{id}',
        params: { buildingId, id: comment.id },
        body: { body },
      },
      preview: buildEditPreview(comment, body),
    });
  }

  function deleteComment({ id }: Comment) {
    return enqueue({
      operation: 'delete',
      itemId: id,
      parentId: postId,
      request: {
        method: 'delete',
        path: '/buildings/{buildingId}/comments/{id}',
        params: { buildingId, id },
      },
    });
  }

  return { createComment, updateComment, deleteComment };
}
