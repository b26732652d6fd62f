import { createStoreContext } from '@/shared/lib/context';

import { canReadPhotos, type ScanState } from './scan-store';

export const [ScanStoreContext, useScanStore] =
  createStoreContext<ScanState>('ScanStoreContext');

/** True while the cache lacks photos that a running or imminent scan will add. */
export function useIsScanPending(): boolean {
  return useScanStore(
    ({ access, error, isComplete, progress }) =>
      progress !== null ||
      (canReadPhotos(access) && !isComplete && error === null)
  );
}
