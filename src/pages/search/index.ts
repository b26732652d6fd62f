export { PlaceVisitsPage } from './ui/place-visits-page';
export { SearchPage } from './ui/search-page';
