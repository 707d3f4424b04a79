import { isUnsent, overlayItems } from '../overlay';
import type { NewWrite, QueuedWrite } from '../types';
import { buildWrite } from './queueHarness';

const SERVER_ITEMS = [{ id: 'a', text: 'stored' }];

function overlayWrites(
  writes: NewWrite[],
  status: QueuedWrite['status'] = 'pending',
) {
  const queuedWrites = writes.map((write, sequence) => ({
    ...write,
    sequence,
    status,
    attemptCount: 0,
  }));
  return overlayItems(SERVER_ITEMS, queuedWrites, { position: 'start' });
}

it('puts pending items first, newest first', () => {
  const items = overlayWrites([
    buildWrite('create', 'b'),
    buildWrite('create', 'c'),
  ]);

  expect(items.map(item => [item.id, isUnsent(item)])).toEqual([
    ['c', true],
    ['b', true],
    ['a', false],
  ]);
});

it("shows the server's item once when its create is still queued", () => {
  expect(overlayWrites([buildWrite('create', 'a')])).toEqual(SERVER_ITEMS);
});

it('shows the text of a pending edit', () => {
  const items = overlayWrites([buildWrite('update', 'a', { text: 'edited' })]);

  expect(items).toMatchObject([{ text: 'edited' }]);
});

it('hides an item with a pending delete', () => {
  expect(overlayWrites([buildWrite('delete', 'a')])).toEqual([]);
});

it('shows an item again when its delete is refused', () => {
  const items = overlayWrites([buildWrite('delete', 'a')], 'failed');

  expect(items).toMatchObject([{ id: 'a', queuedWrite: { status: 'failed' } }]);
});
