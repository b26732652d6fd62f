import type { PhotoRef } from '@/entities/photo/index.domain';

/**
 * Prefers a landscape photo, then a favorite, then one taken on the ground, then the earliest.
 * `photos` must not be empty.
 */
export function selectBannerPhoto<
  Photo extends Pick<
    PhotoRef,
    'width' | 'height' | 'isFavorite' | 'isAirborne'
  >,
>(photos: readonly Photo[]): Photo {
  let candidates = photos;
  for (const isPreferred of [
    (photo: Photo) => photo.width > photo.height,
    (photo: Photo) => photo.isFavorite,
    (photo: Photo) => !photo.isAirborne,
  ]) {
    if (candidates.some(isPreferred))
      candidates = candidates.filter(isPreferred);
  }
  return candidates[0];
}
