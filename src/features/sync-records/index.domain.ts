export { createSyncEngine } from './model/sync-engine';
export type { SyncStatus } from './model/sync-status';
