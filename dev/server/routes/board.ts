import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toPage } from '../responses';

type Post = Schemas['Post'];
type Comment = Schemas['Comment'];

const POSTS_PATH = '/buildings/{buildingId}/posts';
const POST_PATH = '/buildings/{buildingId}/posts/{id}';
const COMMENTS_PATH = '/buildings/{buildingId}/posts/{id}/comments';
const COMMENT_PATH = '/buildings/{buildingId}/comments/{id}';

function buildSharedFields(): Omit<Comment, 'postId'> {
  return {
    id: randomUUID(),
    authorId: randomUUID(),
    authorName: 'Minjun Kim',
    authorCompanyName: 'Hanul Robotics',
    isAuthorManager: false,
    body: 'Hello, neighbors',
    status: 'visible',
    createdAt: new Date().toISOString(),
    editedAt: null,
  };
}

function getAuthorFields({ user }: Schemas['Account']) {
  return { authorId: user.id, authorName: user.name };
}

export function registerBoardRoutes({ router }: ServerContext) {
  const posts: Post[] = [];
  const comments: Comment[] = [];

  function addPost(overrides: Partial<Post> = {}): Post {
    const post = {
      ...buildSharedFields(),
      buildingId: BUILDING.id,
      images: [],
      commentCount: 0,
      ...overrides,
    };
    posts.unshift(post);
    return post;
  }

  function addComment(
    postId: string,
    overrides: Partial<Comment> = {},
  ): Comment {
    const comment = { ...buildSharedFields(), postId, ...overrides };
    findById(posts, postId).commentCount += 1;
    comments.push(comment);
    return comment;
  }

  router.handle('get', POSTS_PATH, ({ query }) =>
    toPage(posts.filter(post => post.body.includes(query.search ?? ''))),
  );
  router.handle('get', POST_PATH, ({ path }) => findById(posts, path.id));
  router.handle(
    'post',
    POSTS_PATH,
    ({ body, account }) =>
      posts.find(post => post.id === body.id) ??
      addPost({
        ...body,
        images: body.images ?? [],
        ...getAuthorFields(account),
      }),
  );
  router.handle('patch', POST_PATH, ({ path, body }) =>
    Object.assign(findById(posts, path.id), body, {
      editedAt: new Date().toISOString(),
    }),
  );
  router.handle('delete', POST_PATH, ({ path }) => {
    posts.splice(posts.indexOf(findById(posts, path.id)), 1);
  });

  router.handle('get', COMMENTS_PATH, ({ path }) =>
    toPage(comments.filter(comment => comment.postId === path.id)),
  );
  router.handle(
    'post',
    COMMENTS_PATH,
    ({ path, body, account }) =>
      comments.find(comment => comment.id === body.id) ??
      addComment(path.id, { ...body, ...getAuthorFields(account) }),
  );
  router.handle('patch', COMMENT_PATH, ({ path, body }) =>
    Object.assign(findById(comments, path.id), body, {
      editedAt: new Date().toISOString(),
    }),
  );
  router.handle('delete', COMMENT_PATH, ({ path }) => {
    const comment = findById(comments, path.id);
    findById(posts, comment.postId).commentCount -= 1;
    comments.splice(comments.indexOf(comment), 1);
  });

  return { posts, comments, addPost, addComment };
}
