import { ApiError } from '../api';
import type { LocalImage } from '../services';
import type { QueuedWrite, StoredRequest } from './types';
import type { WriteStore } from './WriteStore';

/** Sends writes to the server. Its methods reject with an `ApiError`. */
export interface WriteTransport {
  uploadImage(
    write: QueuedWrite,
    file: LocalImage,
    signal: AbortSignal,
  ): Promise<string>;
  sendRequest(
    write: QueuedWrite,
    request: StoredRequest,
    signal: AbortSignal,
  ): Promise<unknown>;
  /** Resolves once the cached lists reflect the committed `write`. */
  refreshLists(write: QueuedWrite): Promise<unknown>;
}

export type AttemptOutcome = 'settled' | 'retryable' | 'unauthorized';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !error.isTransient &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** A stopped queue sends nothing more, because the next session's queue owns its writes. */
function assertNotAborted(signal: AbortSignal) {
  if (signal.aborted) {
    throw new Error('The write queue stopped during an attempt.');
  }
}

async function uploadAndSend(
  store: WriteStore,
  transport: WriteTransport,
  write: QueuedWrite,
  signal: AbortSignal,
) {
  const imageIds: string[] = [];
  for (const [index, image] of (write.images ?? []).entries()) {
    if (image.id !== undefined) {
      imageIds.push(image.id);
    } else if (image.file) {
      assertNotAborted(signal);
      const imageId = await transport.uploadImage(write, image.file, signal);
      await store.recordUpload(write.sequence, index, imageId);
      imageIds.push(imageId);
    }
  }
  const request = write.images
    ? { ...write.request, body: { ...write.request.body, images: imageIds } }
    : write.request;
  assertNotAborted(signal);
  await transport.sendRequest(write, request, signal);
}

/** Makes one attempt to send the write at `sequence`, and records a commit or a refusal. */
export async function attemptWrite(
  store: WriteStore,
  transport: WriteTransport,
  sequence: number,
  signal: AbortSignal,
): Promise<AttemptOutcome> {
  const write = await store.recordAttempt(sequence);
  if (!write) {
    return 'settled';
  }
  try {
    await uploadAndSend(store, transport, write, signal);
  } catch (error) {
    if (!isRefusal(error)) {
      return 'retryable';
    }
    if (error.status === 401) {
      return 'unauthorized';
    }
    const isAlreadyDeleted =
      write.operation === 'delete' && error.status === 404;
    if (!isAlreadyDeleted) {
      await store.recordRefusal(sequence, error.message);
      return 'settled';
    }
  }
  await store.recordCommit(sequence);
  const release = () => store.release(sequence);
  void transport.refreshLists(write).then(release, release);
  return 'settled';
}
