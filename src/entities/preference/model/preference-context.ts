import { createStoreContext } from '@/shared/lib/context';

import type { PreferenceState } from './preference-store';

export const [PreferenceStoreContext, usePreferenceStore] =
  createStoreContext<PreferenceState>('PreferenceStoreContext');
