export { countTrips, groupTripsByYear } from './model/trip-counts';
export type * from './model/types';
