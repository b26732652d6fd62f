import { createStoreContext } from '@/shared/lib/context';

import type { SkipPlaceState } from './skip-place-store';

export const [SkipPlaceStoreContext, useSkipPlaceStore] =
  createStoreContext<SkipPlaceState>('SkipPlaceStoreContext');
