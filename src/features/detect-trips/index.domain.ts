export { detectTrips } from './model/detect-trips';
export type { DetectionCriteria, DetectionResult } from './model/types';
export { createTripUpdater } from './api/trip-updater';
