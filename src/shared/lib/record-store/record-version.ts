import { z } from 'zod';

/** Version of the stored entry and of the synced payload. */
export const FORMAT_VERSION = 1;

export const recordVersionSchema = z.object({
  /** The author's clock, adjusted so that the version supersedes its parent. */
  updatedAtMs: z.int(),
  /** The author. */
  deviceId: z.string().min(1).max(64),
  /** Version vector: `updatedAtMs` of the latest ancestor by each device. */
  ancestors: z.record(z.string(), z.number()),
  /** True for a value that the app proposed and the user only accepted. */
  isSuggested: z.boolean(),
  /** Null is a tombstone. */
  value: z.unknown(),
});

export type RecordVersion = z.infer<typeof recordVersionSchema>;

export const payloadSchema = recordVersionSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
});

export interface EditOptions {
  /** The edit loses to any explicit version and to another device's earlier suggestion. */
  isSuggested?: boolean;
  /** The user has not seen the current version, so its author may restore it. */
  isConcurrent?: boolean;
}

export interface Edit extends EditOptions {
  value: unknown;
  deviceId: string;
  nowMs: number;
}

export function createVersion(
  parent: RecordVersion | undefined,
  { value, deviceId, nowMs, isSuggested = false, isConcurrent = false }: Edit
): RecordVersion {
  let updatedAtMs = Math.floor(nowMs);
  if (parent) {
    updatedAtMs = isSuggested
      ? parent.updatedAtMs - 1
      : Math.max(updatedAtMs, parent.updatedAtMs + 1);
  }
  const ancestors =
    parent && !isConcurrent
      ? { ...parent.ancestors, [parent.deviceId]: parent.updatedAtMs }
      : {};
  return { updatedAtMs, deviceId, ancestors, isSuggested, value };
}

function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/**
 * A total order that is equal on every device; positive when `left` wins. Explicit versions
 * outrank suggested ones. The later explicit version wins, and the earlier suggested one.
 */
export function compareVersions(
  left: RecordVersion,
  right: RecordVersion
): number {
  return (
    Number(right.isSuggested) - Number(left.isSuggested) ||
    (left.updatedAtMs - right.updatedAtMs) * (left.isSuggested ? -1 : 1) ||
    compareStrings(left.deviceId, right.deviceId) ||
    // A phone restored from another's backup shares its deviceId.
    compareStrings(JSON.stringify(left.value), JSON.stringify(right.value))
  );
}

/** `ancestor` must be its author's latest version of the record. */
export function isDescendant(
  version: RecordVersion,
  ancestor: RecordVersion
): boolean {
  return version.ancestors[ancestor.deviceId] === ancestor.updatedAtMs;
}

export function serializePayload(version: RecordVersion): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...version });
}
