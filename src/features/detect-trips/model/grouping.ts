import type { LocatedPhoto } from '@/entities/photo/index.domain';
import { HOUR_MS } from '@/shared/lib/date';
import { forEachChunk, type SlicedTask } from '@/shared/lib/task';

import type { PhotoGroup } from './types';

export const MAX_GAP_MS = 36 * HOUR_MS;

function getGroupKey(
  regionCode: string,
  homeCountry: string | null
): Pick<PhotoGroup, 'groupingKey' | 'kind'> {
  const countryCode = regionCode.slice(0, 2);
  return countryCode === homeCountry
    ? { groupingKey: regionCode, kind: 'domestic' }
    : { groupingKey: countryCode, kind: 'abroad' };
}

/**
 * Drops everyday photos, splits the ground photos into runs of one key, and makes a one-photo group
 * of each photo taken over another country. `airborneFlags` is parallel to `photos`.
 */
export function* groupPhotos(
  photos: readonly LocatedPhoto[],
  airborneFlags: Uint8Array,
  isEveryday: (photo: LocatedPhoto) => boolean,
  homeCountry: string | null
): SlicedTask<{ groundRuns: PhotoGroup[]; flownOverGroups: PhotoGroup[] }> {
  const groundRuns: PhotoGroup[] = [];
  const flownOverGroups: PhotoGroup[] = [];
  let runPhotos: LocatedPhoto[] = [];
  let lastRegionCode: string | null = null;
  let lastPhotoMs = -Infinity;
  let lastLandPhotoMs = -Infinity;

  function addAirbornePhoto(photo: LocatedPhoto) {
    if (photo.regionCode === null) return;
    const key = getGroupKey(photo.regionCode, homeCountry);
    if (key.kind === 'abroad')
      flownOverGroups.push({ ...key, isFlownOver: true, photos: [photo] });
  }

  function selectRun(regionCode: string, isAfterGap: boolean) {
    lastRegionCode = regionCode;
    const key = getGroupKey(regionCode, homeCountry);
    if (!isAfterGap && key.groupingKey === groundRuns.at(-1)?.groupingKey)
      return;
    runPhotos = [];
    groundRuns.push({ ...key, isFlownOver: false, photos: runPhotos });
  }

  yield* forEachChunk(photos.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const photo = photos[index];
      if (isEveryday(photo)) continue;
      if (airborneFlags[index] === 1) {
        addAirbornePhoto(photo);
        continue;
      }
      const { regionCode, takenAtMs } = photo;
      if (regionCode !== null) {
        const isAfterGap = takenAtMs - lastPhotoMs > MAX_GAP_MS;
        if (isAfterGap || regionCode !== lastRegionCode)
          selectRun(regionCode, isAfterGap);
        lastLandPhotoMs = takenAtMs;
      } else if (takenAtMs - lastLandPhotoMs > MAX_GAP_MS) {
        continue;
      }
      runPhotos.push(photo);
      lastPhotoMs = takenAtMs;
    }
  });
  return { groundRuns, flownOverGroups };
}
