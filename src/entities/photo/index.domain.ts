export type { PhotoCell, VisitedRegion } from './api/map-queries';
export { comparePhotos } from './model/photo-order';
export type * from './model/types';
export {
  createPhotoRepository,
  type PhotoRepository,
} from './api/photo-repository';
export { IS_AIRBORNE, PHOTO_SCHEMA } from './api/photo-rows';
export * from './api/photo-statements';
