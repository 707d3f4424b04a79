import type { QueueChange, QueuedWrite } from './types';

function getOrderingKey(write: QueuedWrite): string {
  return write.parentId ?? write.itemId;
}

function dependsOn(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
  return (
    write.itemId === earlierWrite.itemId ||
    (write.parentId === earlierWrite.itemId &&
      earlierWrite.operation === 'create')
  );
}

/**
 * Returns the writes that can be sent now: the first pending write of each ordering key.
 * A failed write holds back only the later writes of its item, and the children of a create.
 */
export function selectReadyWrites(
  writes: readonly QueuedWrite[],
): QueuedWrite[] {
  const heldWrites: QueuedWrite[] = [];
  const readyWriteByKey = new Map<string, QueuedWrite>();
  for (const write of writes) {
    if (write.status === 'sent') {
      continue;
    }
    const isHeld =
      write.status === 'failed' ||
      heldWrites.some(heldWrite => dependsOn(write, heldWrite));
    if (isHeld) {
      heldWrites.push(write);
    } else if (!readyWriteByKey.has(getOrderingKey(write))) {
      readyWriteByKey.set(getOrderingKey(write), write);
    }
  }
  return [...readyWriteByKey.values()];
}

/** Returns `write` and, for a create, the later writes that cannot succeed without it. */
export function selectDiscardedWrites(
  writes: readonly QueuedWrite[],
  write: QueuedWrite,
): QueuedWrite[] {
  if (write.operation !== 'create') {
    return [write];
  }
  return writes.filter(
    other => other.status !== 'sent' && dependsOn(other, write),
  );
}

function mergeUpdate(target: QueuedWrite, update: QueuedWrite): QueuedWrite {
  if (target.operation === 'delete') {
    return { ...update, sequence: target.sequence };
  }
  return {
    ...target,
    request: {
      ...target.request,
      body: { ...target.request.body, ...update.request.body },
    },
    preview: update.preview,
    images: update.images ?? target.images,
    status: 'pending',
    errorMessage: undefined,
  };
}

/**
 * Decides how `newWrite` joins the queue. It replaces earlier writes of its item only if they have
 * had no effect: a request with a lost response may have committed, and must be replayed unchanged.
 */
export function planEnqueue(
  writes: readonly QueuedWrite[],
  newWrite: QueuedWrite,
): QueueChange {
  const replaceableWrites = writes.filter(
    write => write.itemId === newWrite.itemId && write.attemptCount === 0,
  );
  const [firstWrite, ...laterWrites] = replaceableWrites;
  if (firstWrite === undefined) {
    return { savedWrite: newWrite, removedWrites: [] };
  }
  if (newWrite.operation !== 'delete') {
    return {
      savedWrite: [...laterWrites, newWrite].reduce(mergeUpdate, firstWrite),
      removedWrites: laterWrites,
    };
  }
  if (firstWrite.operation === 'create') {
    return { removedWrites: selectDiscardedWrites(writes, firstWrite) };
  }
  return { savedWrite: newWrite, removedWrites: replaceableWrites };
}
