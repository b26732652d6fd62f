import { lightFormat } from 'date-fns/lightFormat';

import { NOTE_COLLECTIONS } from '@/entities/note/index.domain';
import {
  SKIP_PLACE_COLLECTION,
  type SkipPlaceStore,
} from '@/entities/skip-place/index.domain';
import type { RecordStore } from '@/shared/lib/record-store';
import type { Adapters } from '@/shared/ports';

import {
  readExportFile,
  serializeExportFile,
  type FileRejection,
} from './export-file';

type ImportResult =
  | {
      outcome: 'imported';
      /** Added, updated or restored. */
      noteCount: number;
      placeCount: number;
    }
  | { outcome: 'canceled' | FileRejection };

export interface RecordTransfer {
  /** Offers every note and Place to Skip through the share sheet. */
  exportRecords(): Promise<void>;
  /** Merges a file that the user picks. Rejects when storage fails. Only 'imported' changes anything. */
  importRecords(): Promise<ImportResult>;
}

interface RecordTransferDependencies extends Pick<
  Adapters,
  'fileTransfer' | 'clock'
> {
  recordStore: RecordStore;
  skipPlaceStore: SkipPlaceStore;
}

const PLACE_ID_PREFIX = `${SKIP_PLACE_COLLECTION}:`;

function isNoteId(recordId: string): boolean {
  return Object.values(NOTE_COLLECTIONS).some((name) =>
    recordId.startsWith(`${name}:`)
  );
}

export function createRecordTransfer({
  recordStore,
  skipPlaceStore,
  fileTransfer,
  clock,
}: RecordTransferDependencies): RecordTransfer {
  async function exportRecords(): Promise<void> {
    const placeIds = new Set(
      skipPlaceStore.getState().skipPlaces.map(({ id }) => PLACE_ID_PREFIX + id)
    );
    const records = recordStore
      .listRecords()
      .filter(({ recordId }) => isNoteId(recordId) || placeIds.has(recordId));
    const nowMs = clock.getNowMs();
    await fileTransfer.shareJsonFile(
      `tabiobi-${lightFormat(nowMs, 'yyyy-MM-dd')}.json`,
      serializeExportFile(records, nowMs)
    );
  }

  async function importRecords(): Promise<ImportResult> {
    const file = await fileTransfer.pickFile();
    const items = file ? await readExportFile(file) : 'canceled';
    if (typeof items === 'string') return { outcome: items };
    const records = await recordStore.parseRecords(items);
    if (
      !records?.every(
        ({ recordId }) =>
          isNoteId(recordId) || recordId.startsWith(PLACE_ID_PREFIX)
      )
    ) {
      return { outcome: 'damaged' };
    }
    const changedIds = await recordStore.importRecords(records);
    const noteCount = changedIds.filter(isNoteId).length;
    return {
      outcome: 'imported',
      noteCount,
      placeCount: changedIds.length - noteCount,
    };
  }

  return { exportRecords, importRecords };
}
