import { z } from 'zod';

/** Version of the stored entry and of the synced payload. */
export const FORMAT_VERSION = 1;

/** Bounds the version vector. A dropped ancestor counts as concurrent, so its text is still kept. */
const MAX_ANCESTOR_COUNT = 32;

export const recordVersionSchema = z.object({
  /** The author's clock, adjusted so that the version supersedes its parent. */
  updatedAtMs: z.int(),
  /** The author. A phone restored from another's backup shares its deviceId. */
  deviceId: z.string().min(1).max(64),
  /** The author's process. Unlike `deviceId`, it is never shared. */
  launchId: z.string().min(1).max(64),
  /** Version vector: `updatedAtMs` of the latest ancestor by each `launchId`. */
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
  launchId: string;
  nowMs: number;
}

function extendAncestors({ ancestors, launchId, updatedAtMs }: RecordVersion) {
  return Object.fromEntries(
    [...Object.entries(ancestors), [launchId, updatedAtMs] as const].slice(
      -MAX_ANCESTOR_COUNT
    )
  );
}

export function createVersion(
  parent: RecordVersion | undefined,
  {
    value,
    deviceId,
    launchId,
    nowMs,
    isSuggested = false,
    isConcurrent = false,
  }: Edit
): RecordVersion {
  let updatedAtMs = Math.floor(nowMs);
  if (parent) {
    updatedAtMs = isSuggested
      ? parent.updatedAtMs - 1
      : Math.max(updatedAtMs, parent.updatedAtMs + 1);
  }
  const ancestors = parent && !isConcurrent ? extendAncestors(parent) : {};
  return { updatedAtMs, deviceId, launchId, ancestors, isSuggested, value };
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
    compareStrings(left.launchId, right.launchId) ||
    // An edited export file can hold another value under the same time and author.
    compareStrings(JSON.stringify(left.value), JSON.stringify(right.value))
  );
}

export function isDescendant(
  version: RecordVersion,
  ancestor: RecordVersion
): boolean {
  return version.ancestors[ancestor.launchId] >= ancestor.updatedAtMs;
}

export function serializePayload(version: RecordVersion): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...version });
}
