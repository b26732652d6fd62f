import { createStoreContext } from '@/shared/lib/context';

import type { ScanState } from './scan-store';

export const [ScanStoreContext, useScanStore] =
  createStoreContext<ScanState>('ScanStoreContext');
