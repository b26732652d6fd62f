import compact from 'lodash/compact';
import times from 'lodash/times';
import zip from 'lodash/zip';

import type { PhotoRef } from '@/entities/photo/index.domain';

export interface BannerSlide {
  tripId: string;
  photo: PhotoRef;
}

const MAX_SLIDES_PER_TRIP = 3;

/** Shows every trip once before repeating one. A trip without landscape photos uses its portrait ones. */
export function selectBannerSlides(
  candidates: readonly { tripId: string; photos: readonly PhotoRef[] }[]
): BannerSlide[] {
  const slidesByTrip = candidates.map(({ tripId, photos }) => {
    const landscapes = photos.filter((photo) => photo.width > photo.height);
    const pool = landscapes.length > 0 ? landscapes : photos;
    const slideCount = Math.min(pool.length, MAX_SLIDES_PER_TRIP);
    return times(slideCount, (index) => ({
      tripId,
      photo: pool[Math.round((index * pool.length) / slideCount)],
    }));
  });
  return compact(zip(...slidesByTrip).flat());
}
