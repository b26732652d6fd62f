import type { LocatedPhoto } from '@/entities/photo/index.domain';
import type { Trip } from '@/entities/trip/index.domain';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@/shared/lib/geo';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

const CELL_SIZE_KM = 5;
const ROWS_PER_DEGREE = KM_PER_DEGREE / CELL_SIZE_KM;
const MAX_COLUMN_COUNT = Math.ceil(360 * ROWS_PER_DEGREE);

interface Cell {
  firstAssetId: string;
  photoCount: number;
  latSum: number;
  lonSum: number;
}

/** Finds the 5 km cell with the most of `photos`, which is not empty. The earliest wins a tie. */
export function* findDensestCell(
  photos: readonly LocatedPhoto[]
): SlicedTask<Pick<Trip, 'coverAssetId' | 'densestLat' | 'densestLon'>> {
  const cells = new Map<number, Cell>();
  yield* forEachChunk(photos.length, (start, end) => {
    let lastRow = -1;
    let lastKey = -1;
    let columnsPerDegree = 0;
    let cell: Cell | undefined;
    for (let index = start; index < end; index++) {
      const { lat, lon } = photos[index];
      const row = ((lat + 90) * ROWS_PER_DEGREE) | 0;
      if (row !== lastRow) {
        lastRow = row;
        const rowLat = Math.min((row + 0.5) / ROWS_PER_DEGREE - 90, 90);
        columnsPerDegree =
          ROWS_PER_DEGREE * Math.cos(rowLat * RADIANS_PER_DEGREE);
      }
      const key =
        row * MAX_COLUMN_COUNT + (((lon + 180) * columnsPerDegree) | 0);
      if (key !== lastKey) {
        lastKey = key;
        cell = cells.get(key);
      }
      if (cell === undefined) {
        const firstAssetId = photos[index].assetId;
        cell = { firstAssetId, photoCount: 0, latSum: 0, lonSum: 0 };
        cells.set(key, cell);
      }
      cell.photoCount++;
      cell.latSum += lat;
      cell.lonSum += lon;
    }
  });
  const densest = [...cells.values()].reduce((best, cell) =>
    cell.photoCount > best.photoCount ? cell : best
  );
  return {
    coverAssetId: densest.firstAssetId,
    densestLat: densest.latSum / densest.photoCount,
    densestLon: densest.lonSum / densest.photoCount,
  };
}
