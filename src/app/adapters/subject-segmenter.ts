import type { SubjectSegmenter } from '@/shared/ports';

import type { VisionModule } from '../../../modules/vision';
import { toLocalId } from './photo-library';

/** About the pixel width of a full-width banner; a 4:3 cut-out of this size takes 4.3 MB. */
const MAX_PIXEL_SIZE = 1200;

export function createSubjectSegmenter(
  vision: VisionModule | null
): SubjectSegmenter {
  return {
    async segmentSubject(assetId) {
      if (!vision?.isSupported) return 'unsupported';
      const image = await vision.segmentSubject(
        toLocalId(assetId),
        MAX_PIXEL_SIZE
      );
      return image ? { source: image, bounds: image.bounds } : null;
    },
  };
}
