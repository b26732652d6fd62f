import type { SubjectCutout, SubjectSegmenter } from '@/shared/ports';

import cutoutBounds from './cutout-bounds.json';
import { getSampleImageUri } from './images';

const BOUNDS_BY_IMAGE: Record<string, SubjectCutout['bounds']> = cutoutBounds;

/** Serves the prepared cut-outs. Every other asset is 'unsupported'. */
export function createSampleSegmenter(
  getImageName: (assetId: string) => string | null
): SubjectSegmenter {
  return {
    async segmentSubject(assetId) {
      const imageName = getImageName(assetId);
      if (imageName === null || !(imageName in BOUNDS_BY_IMAGE)) {
        return 'unsupported';
      }
      return {
        source: { uri: getSampleImageUri(imageName, 'cutout') },
        bounds: BOUNDS_BY_IMAGE[imageName],
      };
    },
  };
}
