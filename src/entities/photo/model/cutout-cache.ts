import pLimit from 'p-limit';

import type { SubjectCutout, SubjectSegmenter } from '@/shared/ports';

/** A cut-out is a decoded image of about 4 MB. */
export const MAX_CUTOUT_COUNT = 10;

export type CutoutCache = ReturnType<typeof createCutoutCache>;

/** An LRU cache. Null stands for a photo without a cut-out, for any cause. */
export function createCutoutCache(segmenter: SubjectSegmenter) {
  const cutouts = new Map<string, SubjectCutout | null>();
  const runSerially = pLimit(1);

  async function segmentSubject(assetId: string) {
    const result = await segmenter.segmentSubject(assetId).catch(() => null);
    return result === 'unsupported' ? null : result;
  }

  return {
    /** Undefined when `assetId` is not cached. */
    peekCutout: (assetId: string) => cutouts.get(assetId),

    /** Skips a request that is aborted while queued, so fast scrolling builds no backlog. */
    loadCutout: (assetId: string, signal: AbortSignal) =>
      runSerially(async () => {
        if (signal.aborted) return null;
        const cached = cutouts.get(assetId);
        const cutout =
          cached === undefined ? await segmentSubject(assetId) : cached;
        cutouts.delete(assetId);
        cutouts.set(assetId, cutout);
        const [oldestAssetId] = cutouts.keys();
        if (cutouts.size > MAX_CUTOUT_COUNT) cutouts.delete(oldestAssetId);
        return cutout;
      }),
  };
}
