import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePhotoRepository, type PhotoRef } from '@/entities/photo';

import type { PhotoGroup } from './timeline-rows';

const RETENTION_MS = 30_000;

/** One query per group, shared by its mounted rows. Undefined until the first load. */
export function useGroupPhotos({
  assetIds,
}: PhotoGroup): PhotoRef[] | undefined {
  const repository = usePhotoRepository();
  return useQuery({
    queryKey: ['groupPhotos', assetIds.join()],
    queryFn: () => repository.getPhotos(assetIds),
    // A deletion changes `assetIds`; the banner stays while the new rows load.
    placeholderData: keepPreviousData,
    gcTime: RETENTION_MS,
  }).data;
}
