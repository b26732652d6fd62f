import debounce from 'lodash/debounce';
import omitBy from 'lodash/omitBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  isWithinLengthLimit,
  truncateText,
  type NoteStore,
  type NoteTarget,
} from '@/entities/note/index.domain';
import { coalesceRuns } from '@/shared/lib/task';

import { getStoredText, getTargetKey } from './note-target';

const AUTOSAVE_DELAY_MS = 500;
const MAX_AUTOSAVE_DELAY_MS = 3000;

interface NoteDraft {
  target: NoteTarget;
  /** As typed, of any length. */
  text: string;
  /** The stored text that the user last saw or wrote. */
  baseText: string;
  isDirty: boolean;
  hasFailed: boolean;
  /** True from a keystroke until `finishEditing`. */
  isEditing: boolean;
}

/** Why a draft is not stored in full. */
export type DraftError = 'saveFailed' | 'tooLong';

/** No action rejects: a failed write sets `hasFailed`. */
export interface NoteDraftState {
  /**
   * By `getTargetKey`. A draft hides the stored note from its editor. It exists while the user is
   * typing, and afterwards for as long as any of its text is not stored.
   */
  drafts: Readonly<Record<string, NoteDraft>>;
  updateDraft(target: NoteTarget, text: string): void;
  /** Saves at once. Resolves to an error once per edit; later calls resolve to null. */
  finishEditing(target: NoteTarget): Promise<DraftError | null>;
  /** Writes the first `MAX_NOTE_LENGTH` characters of every dirty draft. */
  saveDrafts(): Promise<void>;
}

export function createNoteDraftStore(
  noteStore: NoteStore
): StoreApi<NoteDraftState> {
  const getDraft = (key: string): NoteDraft | undefined =>
    store.getState().drafts[key];

  /** The unsaved ending of a long draft is obsolete once the note has changed elsewhere. */
  function isObsolete(draft: NoteDraft): boolean {
    if (draft.isEditing || draft.isDirty) return false;
    return (
      isWithinLengthLimit(draft.text) ||
      getStoredText(noteStore.getState(), draft.target) !== draft.baseText
    );
  }

  function mergeDrafts(changedDrafts: NoteDraftState['drafts']): void {
    store.setState(({ drafts }) => ({
      drafts: omitBy({ ...drafts, ...changedDrafts }, isObsolete),
    }));
  }

  function patchDraft(key: string, fields: Partial<NoteDraft>): void {
    const draft = getDraft(key);
    if (draft) mergeDrafts({ [key]: { ...draft, ...fields } });
  }

  async function saveDraft(key: string, draft: NoteDraft): Promise<void> {
    const text = truncateText(draft.text);
    try {
      await noteStore.getState().saveNote(draft.target, text, draft.baseText);
      patchDraft(key, {
        baseText: text,
        isDirty: getDraft(key)?.text !== draft.text,
        hasFailed: false,
      });
    } catch {
      patchDraft(key, { hasFailed: true });
    }
  }

  const saveDrafts = coalesceRuns(async () => {
    for (const [key, draft] of Object.entries(store.getState().drafts))
      if (draft.isDirty) await saveDraft(key, draft);
  });
  const scheduleSave = debounce(saveDrafts, AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  });

  const store = createStore<NoteDraftState>(() => ({
    drafts: {},
    saveDrafts,
    updateDraft(target, text) {
      const key = getTargetKey(target);
      const draft = getDraft(key) ?? {
        baseText: getStoredText(noteStore.getState(), target),
        hasFailed: false,
      };
      mergeDrafts({
        [key]: { ...draft, target, text, isDirty: true, isEditing: true },
      });
      void scheduleSave();
    },
    async finishEditing(target) {
      const key = getTargetKey(target);
      const wasEditing = getDraft(key)?.isEditing;
      if (wasEditing === undefined) return null;
      patchDraft(key, { isEditing: false });
      scheduleSave.cancel();
      await saveDrafts();
      const draft = getDraft(key);
      if (!draft || !wasEditing) return null;
      if (draft.hasFailed) return 'saveFailed';
      return isWithinLengthLimit(draft.text) ? null : 'tooLong';
    },
  }));
  noteStore.subscribe(() => mergeDrafts({}));
  return store;
}
