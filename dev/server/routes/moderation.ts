import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import type { ServerContext } from '../context';
import { toCountedPage } from '../responses';

type ModerationCase = Schemas['ModerationCase'];

export function registerModerationRoutes({ router }: ServerContext) {
  const cases: ModerationCase[] = [];

  function addCase(overrides: Partial<ModerationCase> = {}): ModerationCase {
    const now = new Date().toISOString();
    const targetId = randomUUID();
    const moderationCase: ModerationCase = {
      id: randomUUID(),
      status: 'open',
      statusChangedAt: now,
      targetKind: 'post',
      targetId,
      postId: targetId,
      title: null,
      body: 'Cheap loans, call now',
      images: [],
      contentCreatedAt: now,
      authorName: 'Minjun Kim',
      authorMembershipId: randomUUID(),
      reports: [
        {
          id: randomUUID(),
          reporterName: 'Grace Yoon',
          reason: 'spam',
          createdAt: now,
        },
      ],
      ...overrides,
    };
    cases.unshift(moderationCase);
    return moderationCase;
  }

  router.handle('get', '/buildings/{buildingId}/reports', ({ query }) =>
    toCountedPage(
      cases.filter(({ status }) => status === (query.status ?? 'open')),
    ),
  );
  router.handle('post', '/buildings/{buildingId}/reports', ({ body }) => ({
    ...body,
    id: randomUUID(),
    createdAt: new Date().toISOString(),
  }));
  router.handle(
    'post',
    '/buildings/{buildingId}/moderation-decisions',
    ({ body }) => {
      const { targetKind, targetId, decision } = body;
      const moderationCase =
        cases.find(candidate => candidate.targetId === targetId) ??
        addCase({ targetKind, targetId, reports: [] });
      moderationCase.status = decision === 'hide' ? 'hidden' : 'closed';
    },
  );

  return { cases, addCase };
}
