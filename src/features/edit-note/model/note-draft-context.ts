import { createStoreContext } from '@/shared/lib/context';

import type { NoteDraftState } from './note-draft-store';

export const [NoteDraftStoreContext, useNoteDraftStore] =
  createStoreContext<NoteDraftState>('NoteDraftStoreContext');
