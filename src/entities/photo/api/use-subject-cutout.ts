import { useEffect, useState } from 'react';

import { useAdapters } from '@/shared/dependencies';
import type { SubjectSegmenter } from '@/shared/ports';

import { createCutoutCache, type CutoutCache } from '../model/cutout-cache';

/** Separate from the query cache, which is invalidated whenever any photo changes. */
const cachesBySegmenter = new WeakMap<SubjectSegmenter, CutoutCache>();

function getCutoutCache(segmenter: SubjectSegmenter): CutoutCache {
  const cache =
    cachesBySegmenter.get(segmenter) ?? createCutoutCache(segmenter);
  cachesBySegmenter.set(segmenter, cache);
  return cache;
}

/** Undefined while loading; null when there is none. Key the calling component by `assetId`. */
export function useSubjectCutout(assetId: string) {
  const cache = getCutoutCache(useAdapters().subjectSegmenter);
  const [cutout, setCutout] = useState(() => cache.peekCutout(assetId));

  useEffect(() => {
    const controller = new AbortController();
    void cache.loadCutout(assetId, controller.signal).then((result) => {
      if (!controller.signal.aborted) setCutout(result);
    });
    return () => controller.abort();
  }, [cache, assetId]);

  return cutout;
}
