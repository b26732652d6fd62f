export { detectTrips } from './model/detect-trips';
export { createTripUpdater } from './api/trip-updater';
