export { locateAsset } from './model/locate-asset';
export { canReadPhotos, createScanStore } from './model/scan-store';
