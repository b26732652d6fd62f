export { TripsPage } from './ui/trips-page';
