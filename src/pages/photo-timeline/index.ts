export { DayPage } from './ui/day-page';
export { TripPhotosPage } from './ui/trip-photos-page';
