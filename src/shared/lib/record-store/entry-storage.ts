import chunk from 'lodash/chunk';

import type { KeyValueStorage } from '../../ports';
import { createTimeSlicer } from '../task';
import { parseJson } from '../text';
import { recordEntrySchema, type RecordEntry } from './record-entry';
import type { RecordVersion } from './record-version';

const ENTRY_KEY_PREFIX = 'record:';
const QUARANTINE_KEY_PREFIX = 'quarantine:';
const DEVICE_ID_KEY = 'deviceId';
const WRITE_BATCH_SIZE = 200;

export type EntryMap = ReadonlyMap<string, RecordEntry>;

/** Returns null when `recordId` or the value fails its collection's schema. */
export type VersionValidator = (
  recordId: string,
  version: RecordVersion
) => RecordVersion | null;

/** The persisted entries by record ID, with an in-memory copy that changes only after a write succeeds. */
export function createEntryStorage(
  storage: KeyValueStorage,
  createUuid: () => string
) {
  const entries = new Map<string, RecordEntry>();
  const unreadableTexts = new Map<string, string>();
  let deviceId: string | null = null;
  let isDeviceIdStored = false;

  function getDeviceId(): string {
    if (deviceId === null) throw new Error('RecordStore.load has not resolved');
    return deviceId;
  }

  async function loadEntries(validateVersion: VersionValidator) {
    const storedDeviceId = await storage.getItem(DEVICE_ID_KEY);
    const storedEntries = await storage.listEntries(ENTRY_KEY_PREFIX);
    const yieldIfDue = createTimeSlicer();
    for (const batch of chunk(storedEntries, 25)) {
      for (const [key, text] of batch) {
        const recordId = key.slice(ENTRY_KEY_PREFIX.length);
        const entry = recordEntrySchema.safeParse(parseJson(text)).data;
        const version = entry && validateVersion(recordId, entry.version);
        if (
          version &&
          entry.replacedVersions.every((replacedVersion) =>
            validateVersion(recordId, replacedVersion)
          )
        ) {
          entries.set(recordId, { ...entry, version });
        } else unreadableTexts.set(recordId, text);
      }
      await yieldIfDue();
    }
    isDeviceIdStored = Boolean(storedDeviceId);
    deviceId = storedDeviceId || createUuid();
  }

  async function writeEntry(recordId: string, entry: RecordEntry | undefined) {
    const unreadableText = unreadableTexts.get(recordId);
    if (unreadableText !== undefined) {
      const quarantineKey = `${QUARANTINE_KEY_PREFIX}${recordId}:${createUuid()}`;
      await storage.setItem(quarantineKey, unreadableText);
      unreadableTexts.delete(recordId);
    }
    const key = ENTRY_KEY_PREFIX + recordId;
    if (entry) await storage.setItem(key, JSON.stringify(entry));
    else await storage.removeItem(key);
  }

  /** Rolls back the completed writes if one fails. Calls must not overlap. */
  async function commitEntries(changes: EntryMap) {
    if (!isDeviceIdStored) {
      await storage.setItem(DEVICE_ID_KEY, getDeviceId());
      isDeviceIdStored = true;
    }
    const writtenIds: string[] = [];
    const yieldIfDue = createTimeSlicer();
    for (const batch of chunk([...changes], WRITE_BATCH_SIZE)) {
      if (writtenIds.length > 0) await yieldIfDue();
      const results = await Promise.allSettled(
        batch.map(async ([recordId, entry]) => {
          await writeEntry(recordId, entry);
          writtenIds.push(recordId);
        })
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) {
        await Promise.allSettled(
          writtenIds.map((id) => writeEntry(id, entries.get(id)))
        );
        throw failure.reason;
      }
    }
    changes.forEach((entry, recordId) => entries.set(recordId, entry));
  }

  return {
    entries: entries as EntryMap,
    getDeviceId,
    loadEntries,
    commitEntries,
  };
}
