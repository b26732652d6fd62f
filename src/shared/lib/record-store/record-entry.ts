import { z } from 'zod';

import {
  compareVersions,
  FORMAT_VERSION,
  isDescendant,
  recordVersionSchema,
  type RecordVersion,
} from './record-version';

/** One storage value per record, so that an edit and its queue state are written atomically. */
export const recordEntrySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  version: recordVersionSchema,
  /** True while the server is not known to hold `version`. */
  isPending: z.boolean(),
  /** The last server version seen. It applies only to the sync session that saw it. */
  server: z.object({ sessionId: z.string(), changeTag: z.string() }).nullable(),
  /** Versions by this device that lost to a concurrent one. Never synced. */
  replacedVersions: z.array(recordVersionSchema),
});

export type RecordEntry = z.infer<typeof recordEntrySchema>;

export interface MergePolicy {
  deviceId: string;
  isRestorable?(replacedValue: unknown, winningValue: unknown): boolean;
}

/** Makes `version` current and queues it. Keeps this device's version if `version` is concurrent with it. */
export function applyVersion(
  entry: RecordEntry | undefined,
  version: RecordVersion,
  { deviceId, isRestorable }: MergePolicy
): RecordEntry {
  const replacedVersions = [...(entry?.replacedVersions ?? [])];
  if (
    entry?.version.deviceId === deviceId &&
    entry.version.value !== null &&
    !isDescendant(version, entry.version) &&
    isRestorable?.(entry.version.value, version.value)
  ) {
    replacedVersions.push(entry.version);
  }
  return {
    formatVersion: FORMAT_VERSION,
    version,
    isPending: true,
    server: entry?.server ?? null,
    replacedVersions,
  };
}

/** Merges the server's `version`. The entry stays queued only if its own version wins. */
export function mergeServerVersion(
  entry: RecordEntry | undefined,
  version: RecordVersion,
  server: RecordEntry['server'],
  policy: MergePolicy
): RecordEntry {
  const order = entry ? compareVersions(entry.version, version) : -1;
  const merged =
    entry && order >= 0 ? entry : applyVersion(entry, version, policy);
  return { ...merged, isPending: order > 0, server };
}
