import type { LocatedPhoto } from './types';

/** Orders by capture time, then by `assetId` in code units, so input order never affects a result. */
export function comparePhotos(
  first: LocatedPhoto,
  second: LocatedPhoto
): number {
  return (
    first.takenAtMs - second.takenAtMs ||
    (first.assetId < second.assetId
      ? -1
      : Number(first.assetId > second.assetId))
  );
}
