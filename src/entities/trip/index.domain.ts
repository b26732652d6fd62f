export { countTrips, groupTripsByYear } from './model/trip-counts';
export type * from './model/types';
export * from './api/trip-repository';
export * from './model/trip-store';
export { resolveColorConflicts } from './model/color-conflicts';
