import type { KeyValueStorage } from '@app/services/types';

export function createMemoryStorage(storedValues: Map<string, string>): KeyValueStorage {
  return {
    getItem: async key => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async key => void storedValues.delete(key),
    getAllKeys: async () => [...storedValues.keys()],
  };
}
