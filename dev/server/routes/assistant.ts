import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api/types';
import type { ServerContext } from '../context';
import { createError } from '../responses';

type Turn = Schemas['AssistantTurn'];

const PAGE_SIZE = 20;

export function buildTurn(fields: Partial<Turn> = {}): Turn {
  return {
    id: randomUUID(),
    question: 'Where can I smoke?',
    answer: 'Smoking is allowed on the rooftop.',
    sources: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function registerAssistantRoutes({ router }: ServerContext) {
  const state = {
    /** Newest first. */
    turns: [] as Turn[],
    quota: { limit: 30, remaining: 30 },
    /** The reply to every question. A pending promise delays it. */
    reply: Promise.resolve<Partial<Turn>>({}),
  };

  router.handle(
    'get',
    '/buildings/{buildingId}/assistant-turns',
    ({ query }) => {
      const start = Number(query?.cursor ?? 0);
      const end = start + PAGE_SIZE;
      return {
        items: state.turns.slice(start, end),
        nextCursor: end < state.turns.length ? String(end) : null,
        quota: state.quota,
      };
    },
  );
  router.handle('post', '/assistant', async ({ body }) => {
    if (state.quota.remaining === 0) {
      throw createError(429, "You've asked all of today's questions.");
    }
    const turn = buildTurn({ ...(await state.reply), question: body.question });
    state.turns.unshift(turn);
    state.quota.remaining -= 1;
    return { ...turn, quota: state.quota };
  });
  return state;
}
