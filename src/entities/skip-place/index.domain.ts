export { createEverydayCheck, isPlaceValidOn } from './model/place-coverage';
export {
  MAX_LABEL_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  skipPlaceFieldsSchema,
  type SkipPlaceErrorCode,
} from './model/skip-place-schema';
export {
  createSkipPlaceStore,
  SKIP_PLACE_COLLECTION,
  type SkipPlaceStore,
} from './model/skip-place-store';
export type * from './model/types';
