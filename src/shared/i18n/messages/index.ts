export { common } from './common';
export { library } from './library';
