import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import { BUILDING } from '../AccountStore';
import type { ServerContext } from '../context';
import { findById, toPage } from '../responses';

type Notice = Schemas['Notice'];

const LIST_PATH = '/buildings/{buildingId}/notices';
const NOTICE_PATH = '/buildings/{buildingId}/notices/{id}';

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    buildingId: BUILDING.id,
    authorId: null,
    title: 'Lobby repainting',
    body: 'Use the east entrance.',
    isBodyTruncated: false,
    type: 'general',
    status: 'published',
    pinned: false,
    pinnedAt: null,
    pinsOnPublish: false,
    eventStart: null,
    eventEnd: null,
    images: [],
    publishedAt: now,
    editedAt: null,
    createdAt: now,
    isUnread: false,
    ...overrides,
  };
}

export function registerNoticesRoutes({ router }: ServerContext) {
  const items: Notice[] = [];
  const readership = { seenCount: 0, memberCount: 0 };

  function add(overrides?: Partial<Notice>): Notice {
    const notice = buildNotice(overrides);
    items.push(notice);
    return notice;
  }

  router.handle('get', LIST_PATH, ({ query }) =>
    toPage(
      items.filter(
        ({ status, type, title }) =>
          status === (query.status ?? 'published') &&
          type === (query.type ?? type) &&
          title.includes(query.search ?? ''),
      ),
    ),
  );
  router.handle('post', LIST_PATH, ({ body }) =>
    add({
      ...body,
      id: body.id ?? randomUUID(),
      pinned: body.pinned ?? false,
      images: body.images ?? [],
    }),
  );
  // Express matches in registration order, and `{id}` would match this path too.
  router.handle('get', '/buildings/{buildingId}/notices/unread-count', () => ({
    count: items.filter(notice => notice.isUnread).length,
  }));
  router.handle('get', NOTICE_PATH, ({ path }) => findById(items, path.id));
  router.handle('patch', NOTICE_PATH, ({ path, body }) =>
    Object.assign<Notice, object>(findById(items, path.id), body),
  );
  router.handle('delete', NOTICE_PATH, ({ path }) => {
    items.splice(items.indexOf(findById(items, path.id)), 1);
  });
  router.handle(
    'put',
    '/buildings/{buildingId}/notices/{id}/read',
    ({ path }) => {
      findById(items, path.id).isUnread = false;
    },
  );
  router.handle(
    'get',
    '/buildings/{buildingId}/notices/{id}/readership',
    () => readership,
  );

  return { items, readership, add };
}
