export { createAsset, createAssets } from '../../dev/adapters/asset-literal';
export { createFakePhotoLibrary } from '../../dev/adapters/fake-photo-library';
export { createNodeDatabase } from './node-database';
export { createTestAdapters } from './test-adapters';
