import { z } from 'zod';
import type { KeyValueStorage } from '../services';
import type { QueuedWrite } from './types';

const FORMAT_VERSION = 1;

const localImageSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  width: z.number(),
  height: z.number(),
});

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  write: z.object({
    sequence: z.number(),
    kind: z.enum(['post', 'comment', 'calendarEvent', 'message']),
    operation: z.enum(['create', 'update', 'delete']),
    buildingId: z.string(),
    itemId: z.string(),
    parentId: z.string().optional(),
    request: z.object({
      method: z.enum(['post', 'patch', 'put', 'delete']),
      path: z.string(),
      params: z.record(z.string(), z.string()),
      body: z.record(z.string(), z.unknown()).optional(),
    }),
    preview: z.unknown().optional(),
    images: z
      .array(
        z.union([
          z.object({ id: z.string().optional(), file: localImageSchema }),
          z.object({ id: z.string() }),
        ]),
      )
      .optional(),
    status: z.enum(['pending', 'failed']),
    attemptCount: z.number(),
    errorMessage: z.string().optional(),
  }),
});

function parseRecord(text: string | null): QueuedWrite | undefined {
  try {
    return recordSchema.parse(JSON.parse(text ?? '')).write;
  } catch {
    return undefined;
  }
}

/** Stores one account's writes, each under its own key, so that one damaged entry loses no other. */
export function createWriteStorage(storage: KeyValueStorage, userId: string) {
  const keyPrefix = `writeQueue/${userId}/`;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  return {
    /** An unreadable entry is skipped but kept, because a newer version of the app may have written it. */
    async readWrites() {
      const keys = await listKeys();
      const texts = await Promise.all(keys.map(key => storage.getItem(key)));
      const sequences = keys.map(
        key => Number(key.slice(keyPrefix.length)) || 0,
      );
      return {
        writes: texts
          .flatMap(text => parseRecord(text) ?? [])
          .sort((left, right) => left.sequence - right.sequence),
        lastSequence: Math.max(0, ...sequences),
      };
    },

    saveWrite(write: QueuedWrite): Promise<void> {
      return storage.setItem(
        keyPrefix + write.sequence,
        JSON.stringify({ version: FORMAT_VERSION, write }),
      );
    },

    removeWrite(write: QueuedWrite): Promise<void> {
      return storage.removeItem(keyPrefix + write.sequence);
    },

    async removeAllWrites(): Promise<void> {
      const keys = await listKeys();
      await Promise.all(keys.map(key => storage.removeItem(key)));
    },
  };
}
