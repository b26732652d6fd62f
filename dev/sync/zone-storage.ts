/** One account's records. */
export interface Zone {
  /** Incremented when the zone is deleted. */
  generation: number;
  /** Incremented by every change, and never reset. */
  sequence: number;
  /** Incremented to expire the issued cursors. */
  cursorEpoch: number;
  /** By record ID, in order of `sequence`. */
  records: Map<string, { payload: string; sequence: number }>;
}

export interface ZoneStorage {
  /** Runs `operation`, which may mutate the zone, atomically. */
  accessZone<Result>(
    accountId: string,
    operation: (zone: Zone) => Result
  ): Promise<Result>;
  /** Reports each change of a zone's `sequence`. Returns the unsubscribe function. */
  subscribeToChanges(listener: (accountId: string) => void): () => void;
}

export function createEmptyZone(): Zone {
  return { generation: 0, sequence: 0, cursorEpoch: 0, records: new Map() };
}

export function createMemoryZoneStorage(): ZoneStorage {
  const zones = new Map<string, Zone>();
  const listeners = new Set<(accountId: string) => void>();
  return {
    async accessZone(accountId, operation) {
      const zone = zones.get(accountId) ?? createEmptyZone();
      zones.set(accountId, zone);
      const { sequence } = zone;
      const result = operation(zone);
      if (zone.sequence !== sequence)
        listeners.forEach((listener) => listener(accountId));
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
