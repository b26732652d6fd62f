import { runInSlices, type SlicedTask } from '@/shared/lib/task';

import type { PhotoKey } from './note-schema';
import { loadBursts, type CloudIdSource } from './photo-key';
import type { NotePhoto, PhotoLookup } from './types';

interface Candidates {
  assetIdsByCloudId: ReadonlyMap<string, string>;
  photosById: ReadonlyMap<string, NotePhoto>;
  getBurst(photoKey: PhotoKey): NotePhoto[];
}

function matchByCapture(
  { cloudId, burstIndex, burstSize }: PhotoKey,
  burst: NotePhoto[],
  keysByAssetId: ReadonlyMap<string, PhotoKey>
): NotePhoto | undefined {
  // The missing member of an incomplete burst may be the note's photo.
  if (burst.length < burstSize) return undefined;
  if (burst.length === 1) {
    const matchedCloudId = keysByAssetId.get(burst[0].assetId)?.cloudId;
    if (!cloudId || !matchedCloudId || cloudId === matchedCloudId)
      return burst[0];
  }
  return [...burst.slice(burstIndex), ...burst].find(
    ({ assetId }) => !keysByAssetId.has(assetId)
  );
}

/** Matches a photo whose time or location the user adjusted. An assetId alone can be reused after a restore. */
function matchAdjustedPhoto(
  { assetIds, takenAtMs, lat, lon }: PhotoKey,
  { photosById }: Candidates
): NotePhoto | undefined {
  return assetIds
    .map((assetId) => photosById.get(assetId))
    .find(
      (photo) =>
        photo?.takenAtMs === takenAtMs ||
        (photo?.lat === lat && photo.lon === lon)
    );
}

/** Assigns exact matches first, so that the other notes of a burst take its remaining photos. */
function* assignPhotos(
  photoKeys: ReadonlyMap<string, PhotoKey>,
  candidates: Candidates
): SlicedTask<Map<string, NotePhoto | null>> {
  const { assetIdsByCloudId, photosById, getBurst } = candidates;
  const matches = new Map<string, NotePhoto | null>();
  const keysByAssetId = new Map<string, PhotoKey>();
  function addMatch(
    recordKey: string,
    photoKey: PhotoKey,
    photo: NotePhoto | undefined
  ) {
    matches.set(recordKey, photo ?? null);
    if (photo) keysByAssetId.set(photo.assetId, photoKey);
  }

  for (const [recordKey, photoKey] of photoKeys) {
    const cloudAssetId =
      photoKey.cloudId && assetIdsByCloudId.get(photoKey.cloudId);
    const photo = cloudAssetId
      ? photosById.get(cloudAssetId)
      : getBurst(photoKey).find(({ assetId }) =>
          photoKey.assetIds.includes(assetId)
        );
    if (cloudAssetId || photo) addMatch(recordKey, photoKey, photo);
    yield;
  }
  for (const [recordKey, photoKey] of photoKeys) {
    if (matches.has(recordKey)) continue;
    addMatch(
      recordKey,
      photoKey,
      matchByCapture(photoKey, getBurst(photoKey), keysByAssetId) ??
        matchAdjustedPhoto(photoKey, candidates)
    );
    yield;
  }
  return matches;
}

/** Maps each record key of `photoKeys` to its photo on this phone, or to null. */
export async function matchPhotos(
  photoKeys: ReadonlyMap<string, PhotoKey>,
  photoLibrary: CloudIdSource,
  photoLookup: PhotoLookup
): Promise<Map<string, NotePhoto | null>> {
  const keyList = [...photoKeys.values()];
  const assetIdsByCloudId = await photoLibrary
    .resolveCloudIds(keyList.flatMap(({ cloudId }) => cloudId ?? []))
    // The library rejects while access is revoked.
    .catch(() => new Map<string, string>());
  const photos = await photoLookup.getPhotos([
    ...new Set([
      ...assetIdsByCloudId.values(),
      ...keyList.flatMap(({ assetIds }) => assetIds),
    ]),
  ]);
  const photosById = new Map(photos.map((photo) => [photo.assetId, photo]));
  const getBurst = await loadBursts(keyList, photoLookup);
  return runInSlices(
    assignPhotos(photoKeys, { assetIdsByCloudId, photosById, getBurst })
  );
}
