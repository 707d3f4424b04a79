import { useMemo, useSyncExternalStore } from 'react';
import { useBuilding } from '../session';
import {
  overlayItem,
  overlayItems,
  type OverlayOptions,
  type Queued,
} from './overlay';
import type { QueuedWrite, WriteKind } from './types';
import { useWriteStore } from './WriteQueueProvider';

/** Returns the account's pending and failed writes, of every building, oldest first. */
export function useUnsentWrites(): QueuedWrite[] {
  const store = useWriteStore();
  const writes = useSyncExternalStore(store.subscribe, store.getWrites);
  return useMemo(
    () => writes.filter(write => write.status !== 'sent'),
    [writes],
  );
}

/** Returns the current building's queued writes of one kind, oldest first. */
export function useQueuedWrites(kind: WriteKind): QueuedWrite[] {
  const store = useWriteStore();
  const { buildingId } = useBuilding();
  const writes = useSyncExternalStore(store.subscribe, store.getWrites);
  return useMemo(
    () =>
      writes.filter(
        write => write.kind === kind && write.buildingId === buildingId,
      ),
    [buildingId, kind, writes],
  );
}

/** Returns `items` with the queued creates, edits and deletes applied. */
export function useQueuedItems<Item extends { id: string }>(
  kind: WriteKind,
  items: readonly Item[],
  {
    position,
    addsEditedItems,
    parentId,
  }: OverlayOptions & { parentId?: string },
): Queued<Item>[] {
  const writes = useQueuedWrites(kind);
  return useMemo(
    () =>
      overlayItems(
        items,
        writes.filter(
          write => parentId === undefined || write.parentId === parentId,
        ),
        { position, addsEditedItems },
      ),
    [addsEditedItems, items, parentId, position, writes],
  );
}

/** Returns one item with its queued writes applied, even if the server does not have it yet. */
export function useQueuedItem<Item extends object>(
  kind: WriteKind,
  itemId: string | undefined,
  serverItem: Item | undefined,
): Queued<Item> | undefined {
  const writes = useQueuedWrites(kind);
  return useMemo(
    () =>
      overlayItem(
        serverItem,
        writes.filter(write => write.itemId === itemId),
      ),
    [itemId, serverItem, writes],
  );
}
