import { useCallback } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ApiBody, ApiParameters, ApiPath } from '../api';
import { useBuilding } from '../session';
import type {
  QueuedImage,
  StoredRequest,
  WriteKind,
  WriteOperation,
} from './types';
import { useWriteStore } from './WriteQueueProvider';

type Method = StoredRequest['method'];

type PathParameters<Parameters> = Parameters extends { path: infer Path }
  ? Path
  : never;

type TypedRequest<M extends Method, Path extends ApiPath<M>> = {
  method: M;
  path: Path;
  params: PathParameters<ApiParameters<M, Path>>;
} & (ApiBody<M, Path> extends undefined
  ? { body?: undefined }
  : { body: ApiBody<M, Path> });

type WriteInput<Item, M extends Method, Path extends ApiPath<M>> = {
  operation: WriteOperation;
  itemId: string;
  parentId?: string;
  request: TypedRequest<M, Path>;
  preview?: Item;
  images?: QueuedImage[];
};

/** Returns the id of a new item. The server stores one item per id, which makes retries safe. */
export function createClientId(): string {
  return generateUuid();
}

/** `enqueue` resolves once the write is stored on the device. It never waits for the network. */
export function useWriteQueue<Item>(kind: WriteKind) {
  const store = useWriteStore();
  const { buildingId } = useBuilding();
  const enqueue = useCallback(
    <M extends Method, Path extends ApiPath<M>>({
      request,
      ...write
    }: WriteInput<Item, M, Path>): Promise<void> =>
      store.enqueue({
        ...write,
        kind,
        buildingId,
        request: request as StoredRequest,
      }),
    [buildingId, kind, store],
  );
  return { enqueue };
}
