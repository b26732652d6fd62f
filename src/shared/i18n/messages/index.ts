export { common } from './common';
export { library } from './library';
export { search } from './search';
export { settings } from './settings';
export { sync } from './sync';
export { map } from './map';
export { regionsMap } from './regions-map';
export { trips } from './trips';
