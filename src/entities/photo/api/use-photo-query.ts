import { useQuery, type QueryKey } from '@tanstack/react-query';

import { createRequiredContext } from '@/shared/lib/context';

import type { PhotoRepository } from './photo-repository';

export const [PhotoRepositoryContext, usePhotoRepository] =
  createRequiredContext<PhotoRepository>('PhotoRepositoryContext');

/** Reads the photo cache, and again after it changes. `queryKey` must list every input of `read`. */
export function usePhotoQuery<Data>(
  queryKey: QueryKey,
  read: (repository: PhotoRepository) => Promise<Data>,
  options?: { enabled?: boolean; gcTime?: number }
) {
  const repository = usePhotoRepository();
  return useQuery({ queryKey, queryFn: () => read(repository), ...options });
}
