import type { ExclusionReason, PhotoRef } from '@/entities/photo/index.domain';
import type { RegionIndex } from '@/entities/region/index.domain';
import { getLocalDate } from '@/shared/lib/date';
import { isValidLocation } from '@/shared/lib/geo';
import type { LibraryAsset } from '@/shared/ports';

/** Capture times outside this range are corrupt metadata. */
const MIN_TAKEN_AT_MS = Date.UTC(1826, 0, 1);
const MAX_TAKEN_AT_MS = Date.UTC(2200, 0, 1);

/** Returns the photo with its region and local date, or the reason why `asset` is not shown. */
export function locateAsset(
  asset: LibraryAsset,
  regionIndex: RegionIndex
): PhotoRef | ExclusionReason {
  const { takenAtMs, lat, lon, altitude, mediaSubtype } = asset;
  if (mediaSubtype !== 'photo') return mediaSubtype;
  if (asset.isHidden) return 'hidden';
  if (lat === null || lon === null || !isValidLocation(lat, lon))
    return 'noLocation';
  if (
    takenAtMs === null ||
    !(takenAtMs >= MIN_TAKEN_AT_MS && takenAtMs < MAX_TAKEN_AT_MS)
  )
    return 'noTime';

  const { regionCode, cityId, tzId } = regionIndex.locatePoint(lat, lon);
  return {
    assetId: asset.assetId,
    takenAtMs,
    localDate: getLocalDate(takenAtMs, tzId),
    lat,
    lon,
    // Cameras write exactly 0 when the altitude is unknown.
    altitude: altitude !== 0 && Number.isFinite(altitude) ? altitude : null,
    regionCode,
    modifiedAtMs: asset.modifiedAtMs,
    tzId,
    cityId,
    width: asset.width,
    height: asset.height,
    isFavorite: asset.isFavorite,
    isAirborne: false,
  };
}
