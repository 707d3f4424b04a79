import type { KeyValueStorage } from '../../src/shared/services';

export function createMemoryStorage(): KeyValueStorage {
  const valueByKey = new Map<string, string>();
  return {
    getItem: async key => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
    async removeItem(key) {
      valueByKey.delete(key);
    },
    getAllKeys: async () => [...valueByKey.keys()],
  };
}
