import { createStoreContext } from '@/shared/lib/context';

import type { NoteState } from './note-store';

export const [NoteStoreContext, useNoteStore] =
  createStoreContext<NoteState>('NoteStoreContext');
