export { createBrowserZoneStorage } from './browser-zone-storage';
export { createFakeCloud } from './fake-cloud';
export { createFakeSyncStore, DEFAULT_ACCOUNT_ID } from './fake-sync-store';
