import { z } from 'zod';

import { parseJson } from '@/shared/lib/text';
import type { PickedFile } from '@/shared/ports';

export const MAX_IMPORT_MEGABYTES = 30;

const FORMAT_NAME = 'tabiobi-export';
const FORMAT_VERSION = 1;

export type FileRejection = 'oversized' | 'foreign' | 'newer' | 'damaged';

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.number().catch(0),
});
const bodySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
});

export function serializeExportFile(
  records: readonly object[],
  nowMs: number
): string {
  const exportedAt = new Date(nowMs).toISOString();
  return JSON.stringify(
    { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, exportedAt, records },
    null,
    1
  );
}

/** Resolves to the file's records, which are not yet validated, or to the reason for rejecting it. */
export async function readExportFile(
  file: PickedFile
): Promise<unknown[] | FileRejection> {
  if (file.byteCount > MAX_IMPORT_MEGABYTES * 1_000_000) return 'oversized';
  // On iOS, reading rejects when the bytes are not UTF-8.
  const text = await file.readText().catch(() => '');
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  if (json === undefined) {
    return text === '' || text.includes(FORMAT_NAME) ? 'damaged' : 'foreign';
  }
  const header = headerSchema.safeParse(json).data;
  if (!header) return 'foreign';
  if (header.formatVersion > FORMAT_VERSION) return 'newer';
  return bodySchema.safeParse(json).data?.records ?? 'damaged';
}
