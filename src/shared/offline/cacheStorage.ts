import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { KeyValueStorage } from '../services';

const FORMAT_VERSION = 1;
const ROOT_PREFIX = 'queryCache/';
const MAX_ENTRY_COUNT = 150;
/** Android cannot read back an AsyncStorage entry of more than about 2 MB, and a character takes up to 3 bytes. */
const MAX_ENTRY_LENGTH = 600_000;

/** The `updatedAt` of a draft, which is not a sync and so must not count toward the last sync time. */
export const DRAFT_UPDATED_AT = 0;

export type CacheEntry = {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
};

const recordSchema = z.object({
  version: z.string(),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

function isUnsentDraft({ data, updatedAt }: CacheEntry): boolean {
  return updatedAt === DRAFT_UPDATED_AT && data !== '';
}

export type CacheStorage = ReturnType<typeof createCacheStorage>;

/** Stores one account's query results, one entry per query. An update of the app keeps only drafts. */
export function createCacheStorage(
  storage: KeyValueStorage,
  userId: string,
  appVersion: string,
) {
  const keyPrefix = `${ROOT_PREFIX}${userId}/`;
  const version = `${FORMAT_VERSION}/${appVersion}`;

  function getKey(queryKey: QueryKey): string {
    return `${keyPrefix}${queryKey[1]}/${JSON.stringify(queryKey)}`;
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  async function readEntry(key: string): Promise<CacheEntry | undefined> {
    try {
      const text = await storage.getItem(key);
      const record = recordSchema.parse(JSON.parse(text ?? ''));
      // A draft is plain text, so it stays readable when an update changes the API's shapes.
      return record.version === version || isUnsentDraft(record)
        ? record
        : undefined;
    } catch {
      return undefined;
    }
  }

  async function removeKeys(keys: string[]) {
    await Promise.all(keys.map(key => storage.removeItem(key)));
  }

  return {
    /** Returns the most recent entries and all drafts, and removes the unreadable and the older ones. */
    async readEntries(): Promise<CacheEntry[]> {
      const keys = await listKeys(keyPrefix);
      const entries = (await Promise.all(keys.map(readEntry)))
        .filter(entry => entry !== undefined)
        .sort((left, right) => right.updatedAt - left.updatedAt)
        .filter(
          (entry, index) => index < MAX_ENTRY_COUNT || isUnsentDraft(entry),
        );
      const keptKeys = new Set(entries.map(entry => getKey(entry.queryKey)));
      await removeKeys(keys.filter(key => !keptKeys.has(key)));
      return entries;
    },

    saveEntry(entry: CacheEntry): Promise<void> {
      const key = getKey(entry.queryKey);
      const text = JSON.stringify({ version, ...entry });
      return text.length > MAX_ENTRY_LENGTH
        ? storage.removeItem(key)
        : storage.setItem(key, text);
    },

    removeEntry(queryKey: QueryKey): Promise<void> {
      return storage.removeItem(getKey(queryKey));
    },

    /** Removes the entries of other accounts, and of every building that is not in `buildingIds`. */
    async retainBuildings(buildingIds: readonly string[]): Promise<void> {
      const keys = await listKeys(ROOT_PREFIX);
      await removeKeys(
        keys.filter(
          key => !buildingIds.some(id => key.startsWith(`${keyPrefix}${id}/`)),
        ),
      );
    },
  };
}
