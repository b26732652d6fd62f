import { usePhotoQuery, type PhotoRef } from '@/entities/photo';

/** Undefined while it loads, and when the photo is not cached. */
export function usePhoto(assetId: string): PhotoRef | undefined {
  return usePhotoQuery(
    ['photoDetail', assetId],
    (repository) => repository.getPhotos([assetId]),
    { gcTime: 0 }
  ).data?.[0];
}
