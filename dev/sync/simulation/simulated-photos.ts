import type { NotePhoto, PhotoLookup } from '@/entities/note/index.domain';
import type { PhotoLibrary } from '@/shared/ports';

export interface SimulatedPhoto extends NotePhoto {
  cloudId?: string;
  /** A hidden photo keeps its cloud ID but is absent from the lookup. */
  isHidden?: boolean;
}

export function createPhoto(
  assetId: string,
  fields: Partial<SimulatedPhoto> = {}
): SimulatedPhoto {
  return {
    assetId,
    takenAtMs: Date.UTC(2026, 4, 3, 3, 0, 0, 250),
    lat: 35.0116,
    lon: 135.7681,
    localDate: '2026-05-03',
    ...fields,
  };
}

/** The photo queries that notes use. They reflect later mutations of `photos`. */
export function createPhotoSource(
  photos: readonly SimulatedPhoto[]
): PhotoLookup & Pick<PhotoLibrary, 'getCloudIds' | 'resolveCloudIds'> {
  const listVisible = () => photos.filter(({ isHidden }) => !isHidden);
  return {
    getPhotos: async (ids) =>
      listVisible().filter(({ assetId }) => ids.includes(assetId)),
    findPhotosByTime: async (times) =>
      listVisible().filter(({ takenAtMs }) => times.includes(takenAtMs)),
    getCloudIds: async (ids) =>
      new Map(
        photos.flatMap(({ assetId, cloudId }) =>
          cloudId && ids.includes(assetId) ? [[assetId, cloudId]] : []
        )
      ),
    resolveCloudIds: async (ids) =>
      new Map(
        photos.flatMap(({ assetId, cloudId }) =>
          cloudId && ids.includes(cloudId) ? [[cloudId, assetId]] : []
        )
      ),
  };
}
