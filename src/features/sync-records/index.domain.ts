export { createSyncEngine } from './model/sync-engine';
