/** Durable storage for small records. Each `setItem` is atomic; a failed write rejects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  listEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
