import type { KeyValueStorage } from '@/shared/ports';

/** `entries` is the backing map, so a test can inspect it or share it between launches. */
export function createMemoryStorage(
  entries = new Map<string, string>()
): KeyValueStorage {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    listEntries: async (keyPrefix) =>
      [...entries].filter(([key]) => key.startsWith(keyPrefix)),
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}
