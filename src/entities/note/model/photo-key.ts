import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { getDistanceKm } from '@/shared/lib/geo';
import type { PhotoLibrary } from '@/shared/ports';

import type { PhotoKey } from './note-schema';
import type { NotePhoto, PhotoLookup } from './types';

/** Copies of one photo differ by the rounding of their EXIF coordinates. */
const MAX_LOCATION_ERROR_KM = 0.025;
const MAX_ASSET_ID_COUNT = 8;
const MAX_RECORD_KEY_LENGTH = 240;

export type CloudIdSource = Pick<
  PhotoLibrary,
  'getCloudIds' | 'resolveCloudIds'
>;

type Capture = Pick<NotePhoto, 'takenAtMs' | 'lat' | 'lon'>;

/** A copy of a photo can lose the fraction of its capture time. */
function truncateToSecond(timeMs: number): number {
  return Math.floor(timeMs / 1000) * 1000;
}

/** Resolves to a function that lists the photos with the time and location of one of `captures`, by assetId. */
export async function loadBursts(
  captures: readonly Capture[],
  photoLookup: PhotoLookup
): Promise<(capture: Capture) => NotePhoto[]> {
  const times = captures.map(({ takenAtMs }) => takenAtMs);
  const photosByTime = groupBy(
    await photoLookup.findPhotosByTime(
      union(times, times.map(truncateToSecond))
    ),
    (photo) => photo.takenAtMs
  );
  return ({ takenAtMs, lat, lon }) =>
    sortBy(
      (
        photosByTime[takenAtMs] ??
        photosByTime[truncateToSecond(takenAtMs)] ??
        []
      ).filter(
        (photo) =>
          getDistanceKm(lat, lon, photo.lat, photo.lon) <= MAX_LOCATION_ERROR_KM
      ),
      ({ assetId }) => assetId.length,
      ({ assetId }) => assetId
    );
}

/** Never rejects: a note is saved also when the library or the photo cache is unavailable. */
export async function createPhotoKey(
  photo: NotePhoto,
  photoLibrary: CloudIdSource,
  photoLookup: PhotoLookup | null
): Promise<PhotoKey> {
  const { assetId, takenAtMs, lat, lon, localDate } = photo;
  const [cloudIds, getBurst] = await Promise.all([
    photoLibrary.getCloudIds([assetId]).catch(() => null),
    photoLookup && loadBursts([photo], photoLookup).catch(() => null),
  ]);
  const burstIds = getBurst?.(photo).map((member) => member.assetId) ?? [];
  return {
    cloudId: cloudIds?.get(assetId) ?? null,
    assetIds: [assetId],
    takenAtMs,
    lat,
    lon,
    localDate,
    burstIndex: Math.max(0, burstIds.indexOf(assetId)),
    burstSize: Math.max(1, burstIds.length),
  };
}

/** Adds what this phone knows to `storedKey`, and keeps what other phones match by. */
export function mergePhotoKeys(
  storedKey: PhotoKey,
  localKey: PhotoKey
): PhotoKey {
  return {
    ...storedKey,
    cloudId: storedKey.cloudId ?? localKey.cloudId,
    assetIds: union(storedKey.assetIds, localKey.assetIds).slice(
      -MAX_ASSET_ID_COUNT
    ),
  };
}

export function deriveRecordKey({
  cloudId,
  takenAtMs,
  assetIds,
}: PhotoKey): string {
  const recordKey =
    cloudId === null
      ? `asset:${takenAtMs}:${encodeURIComponent(assetIds[0])}`
      : `cloud:${encodeURIComponent(cloudId)}`;
  return recordKey.slice(0, MAX_RECORD_KEY_LENGTH);
}
