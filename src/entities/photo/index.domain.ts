export { comparePhotos } from './model/photo-order';
export type * from './model/types';
