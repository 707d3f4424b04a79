import { ApiError } from '../../src/shared/api/ApiError';

/** Throw the result from a handler to answer with an error body. */
export function createError(
  status: number,
  message: string,
  fields?: Record<string, string>,
): ApiError {
  return new ApiError({ status, code: `status_${status}`, message, fields });
}

/** Returns the item with `id`, or answers 404. */
export function findById<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw createError(404, 'Not found.');
  }
  return item;
}

export function toPage<Item>(items: Item[]): {
  items: Item[];
  nextCursor: null;
} {
  return { items, nextCursor: null };
}

export function toCountedPage<Item>(items: Item[]) {
  return { ...toPage(items), totalCount: items.length };
}
