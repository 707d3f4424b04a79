import type { QueuedWrite } from './types';

/** An item of a list, with the queued write that affects it, if there is one. */
export type Queued<Item> = Item & {
  queuedWrite?: QueuedWrite;
  hasUnsentCreate?: boolean;
};

export type OverlayOptions = {
  /** Where new items go: `start` for a newest-first list. */
  position: 'start' | 'end';
  /** Also adds an edited item that `items` lacks, for a list whose filter an edit can start to match. */
  addsEditedItems?: boolean;
};

/** Returns whether the server does not have `item` yet. */
export function isUnsent(item: Queued<object> | undefined): boolean {
  return item?.hasUnsentCreate === true;
}

/** Applies one item's `writes`, oldest first. Returns undefined if the item is deleted or unknown. */
export function overlayItem<Item extends object>(
  serverItem: Item | undefined,
  writes: readonly QueuedWrite[],
): Queued<Item> | undefined {
  const failedWrite = writes.find(write => write.status === 'failed');
  const lastWrite = writes.at(-1);
  if (!lastWrite || (serverItem && lastWrite.operation === 'create')) {
    return serverItem;
  }
  if (lastWrite.operation === 'delete' && !failedWrite) {
    return undefined;
  }
  // The feature that enqueued a write of this kind supplied an `Item` as its preview.
  const previews = writes.flatMap(write => write.preview ?? []) as Item[];
  const item = previews.at(-1) ?? serverItem;
  return (
    item && {
      ...item,
      queuedWrite: failedWrite ?? lastWrite,
      hasUnsentCreate:
        !serverItem &&
        writes.some(
          write => write.operation === 'create' && write.status !== 'sent',
        ),
    }
  );
}

/** Returns `items` as they will be once `writes` are sent. Unaffected items keep their identity. */
export function overlayItems<Item extends { id: string }>(
  items: readonly Item[],
  writes: readonly QueuedWrite[],
  { position, addsEditedItems = false }: OverlayOptions,
): Queued<Item>[] {
  const writesByItemId = new Map<string, QueuedWrite[]>();
  for (const write of writes) {
    const earlierWrites = writesByItemId.get(write.itemId) ?? [];
    writesByItemId.set(write.itemId, [...earlierWrites, write]);
  }
  const listedItems = items.flatMap(item => {
    const itemWrites = writesByItemId.get(item.id) ?? [];
    writesByItemId.delete(item.id);
    return overlayItem(item, itemWrites) ?? [];
  });
  const addedItems = [...writesByItemId.values()]
    .filter(
      ([firstWrite]) => addsEditedItems || firstWrite?.operation === 'create',
    )
    .flatMap(itemWrites => overlayItem<Item>(undefined, itemWrites) ?? []);
  return position === 'start'
    ? [...addedItems.reverse(), ...listedItems]
    : [...listedItems, ...addedItems];
}
