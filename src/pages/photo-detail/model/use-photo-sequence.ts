import { useId, useMemo, useState } from 'react';

import { usePhotoQuery } from '@/entities/photo';

/** The photos of `allAssetIds` that are still in the library, and the one on screen. */
export function usePhotoSequence(
  allAssetIds: readonly string[],
  initialAssetId: string
) {
  const [selectedAssetId, setSelectedAssetId] = useState(initialAssetId);
  // Lets the viewer move on before the cache has been updated.
  const [removedAssetIds, setRemovedAssetIds] = useState<string[]>([]);
  const { data: missingAssetIds } = usePhotoQuery(
    // `allAssetIds` is constant for the caller's lifetime, and too long to hash on every render.
    ['missingAssetIds', useId()],
    (repository) => repository.listMissingAssetIds(allAssetIds),
    { gcTime: 0 }
  );

  const { assetIds, isPresent } = useMemo(() => {
    const absentIds = new Set([...removedAssetIds, ...(missingAssetIds ?? [])]);
    const isPresent = (assetId: string) => !absentIds.has(assetId);
    return {
      assetIds:
        absentIds.size > 0 ? allAssetIds.filter(isPresent) : allAssetIds,
      isPresent,
    };
  }, [allAssetIds, missingAssetIds, removedAssetIds]);

  /** A removed photo gives way to the next one, or to the previous one at the end. */
  function getCurrentIndex(): number {
    const index = assetIds.indexOf(selectedAssetId);
    if (index >= 0) return index;
    const precedingCount = allAssetIds
      .slice(0, allAssetIds.indexOf(selectedAssetId))
      .filter(isPresent).length;
    return Math.min(precedingCount, assetIds.length - 1);
  }

  return {
    assetIds,
    currentIndex: getCurrentIndex(),
    selectIndex: (index: number) => setSelectedAssetId(assetIds[index]),
    removePhoto: (assetId: string) =>
      setRemovedAssetIds((previousIds) => [...previousIds, assetId]),
  };
}

export type PhotoSequence = ReturnType<typeof usePhotoSequence>;
