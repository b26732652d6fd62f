export { locateAsset } from './model/locate-asset';
