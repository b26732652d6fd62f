import type { AssetPage } from '@/shared/ports';

/** Bounds the memory held by listings that were abandoned before their last page. */
const MAX_SNAPSHOT_COUNT = 2;

interface SnapshotSource<Snapshot, Item> {
  createUuid(): string;
  createSnapshot(): Promise<Snapshot>;
  readItems(snapshot: Snapshot, offset: number, limit: number): Promise<Item[]>;
}

/**
 * Pages through a snapshot of the library, so that insertions and deletions shift no offset.
 * A cursor whose snapshot is gone, such as one from an earlier launch, restarts the listing.
 */
export function createSnapshotPager<Snapshot extends { length: number }, Item>(
  source: SnapshotSource<Snapshot, Item>
) {
  const snapshots = new Map<string, Snapshot>();

  async function resolveCursor(cursor: string | null) {
    const [cursorOffset, cursorSnapshotId] = (cursor ?? '').split(':');
    const openSnapshot = snapshots.get(cursorSnapshotId);
    if (openSnapshot)
      return {
        snapshotId: cursorSnapshotId,
        snapshot: openSnapshot,
        offset: Number(cursorOffset),
      };

    const snapshotId = source.createUuid();
    const snapshot = await source.createSnapshot();
    snapshots.set(snapshotId, snapshot);
    const [oldestSnapshotId] = snapshots.keys();
    if (snapshots.size > MAX_SNAPSHOT_COUNT) snapshots.delete(oldestSnapshotId);
    return { snapshotId, snapshot, offset: 0 };
  }

  return async function listPage(
    cursor: string | null,
    limit: number
  ): Promise<AssetPage<Item>> {
    const { snapshotId, snapshot, offset } = await resolveCursor(cursor);
    const items = await source.readItems(snapshot, offset, limit);
    const isLastPage = offset + limit >= snapshot.length;
    if (isLastPage) snapshots.delete(snapshotId);
    return {
      items,
      nextCursor: isLastPage ? null : `${offset + limit}:${snapshotId}`,
      totalCount: snapshot.length,
    };
  };
}
