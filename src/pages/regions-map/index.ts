export { RegionsMapPage } from './ui/regions-map-page';
