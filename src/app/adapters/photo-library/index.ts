export { toLocalId } from './asset-id';
export { createPhotoLibrary } from './photo-library';
