import type {
  OutgoingRecord,
  PushResult,
  RecordPage,
  RemoteRecord,
} from '@/shared/ports';

import {
  createMemoryZoneStorage,
  type Zone,
  type ZoneStorage,
} from './zone-storage';

function listChanges(zone: Zone, afterSequence: number): RemoteRecord[] {
  return [...zone.records]
    .filter(([, { sequence }]) => sequence > afterSequence)
    .map(([recordId, { payload, sequence }]) => ({
      recordId,
      payload,
      changeTag: String(sequence),
    }));
}

function writeRecord(zone: Zone, recordId: string, payload: string): string {
  zone.records.delete(recordId);
  zone.records.set(recordId, { payload, sequence: ++zone.sequence });
  return String(zone.sequence);
}

/** Saves `record` unless the zone holds a version other than its `baseChangeTag`. */
export function saveRecord(
  zone: Zone,
  { recordId, payload, baseChangeTag }: OutgoingRecord
): PushResult {
  const current = zone.records.get(recordId);
  if (current && String(current.sequence) !== baseChangeTag) {
    const changeTag = String(current.sequence);
    return {
      outcome: 'conflict',
      serverRecord: { recordId, payload: current.payload, changeTag },
    };
  }
  return { outcome: 'saved', changeTag: writeRecord(zone, recordId, payload) };
}

/** Returns null when `changeCursor` has expired. `overlapCount` earlier records are delivered again. */
export function readPage(
  zone: Zone,
  changeCursor: string | null,
  pageSize: number,
  overlapCount: number
): RecordPage | null {
  const [cursorEpoch, sequence] = changeCursor?.split(':').map(Number) ?? [
    zone.cursorEpoch,
    0,
  ];
  if (cursorEpoch !== zone.cursorEpoch) return null;
  const changes = listChanges(zone, sequence);
  const records = changes.slice(0, pageSize);
  const duplicates = listChanges(zone, sequence - overlapCount).slice(
    0,
    overlapCount
  );
  return {
    records: [...records, ...duplicates],
    changeCursor: `${cursorEpoch}:${records.at(-1)?.changeTag ?? sequence}`,
    hasMore: changes.length > pageSize,
  };
}

export type FakeCloud = ReturnType<typeof createFakeCloud>;

/** The server that several `createFakeSyncStore` clients share, with controls for tests and the dev panel. */
export function createFakeCloud(
  zoneStorage: ZoneStorage = createMemoryZoneStorage()
) {
  const { accessZone } = zoneStorage;
  return {
    ...zoneStorage,
    listRecords: (accountId: string) =>
      accessZone(accountId, (zone) => listChanges(zone, 0)),
    /** Writes as another client would, so that the next push of `recordId` conflicts. */
    writeRecord: (accountId: string, recordId: string, payload: string) =>
      accessZone(accountId, (zone) => writeRecord(zone, recordId, payload)),
    expireCursors: (accountId: string) =>
      accessZone(accountId, (zone) => void zone.cursorEpoch++),
    deleteZone: (accountId: string) =>
      accessZone(accountId, (zone) => {
        zone.records.clear();
        zone.generation++;
        zone.cursorEpoch++;
        zone.sequence++;
      }),
  };
}
