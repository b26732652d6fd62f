export { createEverydayCheck, isPlaceValidOn } from './model/place-coverage';
export type * from './model/types';
