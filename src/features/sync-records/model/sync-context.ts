import { createStoreContext } from '@/shared/lib/context';

import type { SyncState } from './sync-status';

export const [SyncStatusStoreContext, useSyncStatusStore] =
  createStoreContext<SyncState>('SyncStatusStoreContext');
