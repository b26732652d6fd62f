import { comparePhotos } from './photo-order';
import type { LocatedPhoto } from './types';

/**
 * Mirrors the photo table while a first scan fills it, newest photos first, so that detection
 * does not read the rows back. Any other write must discard it.
 */
export function createPhotoSnapshot() {
  /** Oldest first. Null when the table may hold other rows. */
  let batches: (readonly LocatedPhoto[])[] | null = null;

  return {
    startEmpty(): void {
      batches = [];
    },

    discard(): void {
      batches = null;
    },

    /** `photos` must be in `comparePhotos` order. */
    prependPhotos(photos: readonly LocatedPhoto[]): void {
      const newestPhoto = photos.at(-1);
      if (!batches || !newestPhoto) return;
      const isInOrder =
        batches.length === 0 || comparePhotos(newestPhoto, batches[0][0]) < 0;
      batches = isInOrder ? [photos, ...batches] : null;
    },

    listPhotos: (): LocatedPhoto[] | null =>
      batches && ([] as LocatedPhoto[]).concat(...batches),
  };
}
