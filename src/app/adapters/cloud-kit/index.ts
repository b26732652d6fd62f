export { createSyncStore } from './sync-store';
