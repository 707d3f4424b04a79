import { createActor } from 'xstate';
import { ApiError } from '../../api';
import type { KeyValueStorage, LocalImage } from '../../services';
import type { WriteTransport } from '../attemptWrite';
import { queueMachine } from '../queueMachine';
import type { NewWrite, StoredRequest, WriteOperation } from '../types';
import { WriteStore } from '../WriteStore';

/** What happens to the next request. A number is the HTTP status of a refusal. */
export type Fault = 'requestLost' | 'responseLost' | number;

export const PHOTO: LocalImage = {
  uri: 'temporary/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
  width: 40,
  height: 30,
};

export function buildWrite(
  operation: WriteOperation,
  itemId: string,
  { text = itemId, ...rest }: Partial<NewWrite> & { text?: string } = {},
): NewWrite {
  const methods = {
    create: 'post',
    update: 'patch',
    delete: 'delete',
  } as const;
  return {
    kind: 'post',
    operation,
    buildingId: 'building',
    itemId,
    request: {
      method: methods[operation],
      path: '/items/{id}',
      params: { id: itemId },
      body: operation === 'delete' ? undefined : { text },
    },
    preview: operation === 'delete' ? undefined : { id: itemId, text },
    ...rest,
  };
}

function createStorage(values: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createError(fault: Fault): ApiError {
  const status = typeof fault === 'number' ? fault : 0;
  return new ApiError({
    status,
    code: 'test_fault',
    message: `Status ${status}`,
  });
}

/** An idempotent server that lists the requests that changed its state in `effects`. */
function createServer() {
  const items = new Map<string, StoredRequest['body'] | 'tombstone'>();
  const server = {
    items,
    faults: [] as Fault[],
    effects: [] as string[],
    requestCount: 0,
    uploadCount: 0,
    apply({ method, params: { id = '' }, body }: StoredRequest) {
      const item = items.get(id);
      const exists = item !== undefined && item !== 'tombstone';
      if (method !== 'post' && !exists) {
        throw createError(404);
      }
      const isReplay =
        method === 'post'
          ? item !== undefined
          : exists && item.text === body?.text;
      if (!isReplay) {
        items.set(id, body ?? 'tombstone');
        server.effects.push([method, id, body?.text].join(' ').trim());
      }
    },
  };
  return server;
}

/** Runs the real store and machine against in-memory storage, files and server, on fake timers. */
export function createHarness() {
  const storedValues = new Map<string, string>();
  const storage = createStorage(storedValues);
  const fileUris = new Set<string>();
  const server = createServer();
  let fileCount = 0;

  const files = {
    async persistFile() {
      fileCount += 1;
      fileUris.add(`persisted/${fileCount}`);
      return `persisted/${fileCount}`;
    },
    deleteFile: async (uri: string) => void fileUris.delete(uri),
  };

  const transport: WriteTransport = {
    async uploadImage() {
      server.uploadCount += 1;
      return `image-${server.uploadCount}`;
    },
    async sendRequest(_write, request) {
      server.requestCount += 1;
      const fault = server.faults.shift();
      if (fault === undefined || fault === 'responseLost') {
        server.apply(request);
      }
      if (fault !== undefined) {
        throw createError(fault);
      }
    },
    refreshLists: async () => {},
  };

  function startApp(userId = 'user-a') {
    const store = new WriteStore(storage, files, userId);
    const actor = createActor(queueMachine, { input: { store, transport } });
    actor.start();
    void store.load();
    return {
      store,
      stop: () => actor.stop(),
      disconnect: () => actor.send({ type: 'NETWORK_LOST' }),
      async connect() {
        actor.send({ type: 'NETWORK_AVAILABLE' });
        await jest.advanceTimersByTimeAsync(0);
      },
      async enqueue(...writes: NewWrite[]) {
        for (const write of writes) {
          await store.enqueue(write);
        }
        await jest.advanceTimersByTimeAsync(0);
      },
    };
  }

  return { server, storage, storedValues, fileUris, startApp };
}
