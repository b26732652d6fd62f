import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/shared/lib/date';
import type { RecordStore } from '@/shared/lib/record-store';

import { createDayNoteRepository } from './day-note-repository';
import type { NoteEdit } from './note-records';
import { isBlankText, isWithinLengthLimit, MAX_NOTE_LENGTH } from './note-text';
import type { CloudIdSource } from './photo-key';
import { createPhotoNoteRepository } from './photo-note-repository';
import type { Note, NoteTarget, PhotoLookup, ReplacedNote } from './types';

/** Each write action rejects, with the state unchanged, when storage fails. */
export interface NoteState {
  dayNotes: ReadonlyMap<LocalDate, Note>;
  /** By this phone's assetId. */
  photoNotes: ReadonlyMap<string, Note>;
  /** Notes whose photo is not found on this phone. */
  unmatchedPhotoNotes: readonly Note[];
  /** Newest first. Each stays, also across restarts, until it is restored or dismissed. */
  replacedNotes: readonly ReplacedNote[];
  /**
   * Blank `text` deletes; text over `MAX_NOTE_LENGTH` rejects. `baseText` is the stored text that
   * the editor last loaded: if another phone has changed it since, that phone may restore its text.
   */
  saveNote(target: NoteTarget, text: string, baseText?: string): Promise<void>;
  /**
   * Matches photo notes to this phone's photos. Call it after loading and whenever the photos
   * change. Notes that arrive by sync or import are matched with the last `photoLookup`.
   */
  resolvePhotoNotes(photoLookup: PhotoLookup): Promise<void>;
  /** For a photo, it can reject with the text restored and still listed; repeating it is safe. */
  restoreReplacedNote(id: string): Promise<void>;
  dismissReplacedNote(id: string): Promise<void>;
}

export type NoteStore = StoreApi<NoteState>;

interface NoteStoreDependencies {
  recordStore: RecordStore;
  photoLibrary: CloudIdSource;
}

/** Call before `recordStore.load`. */
export function createNoteStore({
  recordStore,
  photoLibrary,
}: NoteStoreDependencies): NoteStore {
  const dayRepository = createDayNoteRepository(recordStore, publishNotes);
  const photoRepository = createPhotoNoteRepository(
    recordStore,
    photoLibrary,
    publishNotes
  );

  function listConflicts() {
    return [
      ...dayRepository.listConflicts(),
      ...photoRepository.listConflicts(),
    ];
  }

  function findConflict(id: string) {
    return listConflicts().find(({ replacedNote }) => replacedNote.id === id);
  }

  function publishNotes(notes: Partial<NoteState>): void {
    const replacedNotes = sortBy(
      listConflicts().map(({ replacedNote }) => replacedNote),
      ({ updatedAtMs }) => -updatedAtMs
    );
    store.setState((state) =>
      isEqual(state.replacedNotes, replacedNotes)
        ? notes
        : { ...notes, replacedNotes }
    );
  }

  async function saveNote(target: NoteTarget, text: string, baseText?: string) {
    const edit: NoteEdit = {
      text: isBlankText(text) ? null : text,
      isConcurrentWith: (record) =>
        record !== undefined &&
        baseText !== undefined &&
        record.value.text !== baseText &&
        record.launchId !== recordStore.launchId,
    };
    if (edit.text !== null && !isWithinLengthLimit(text)) {
      throw new RangeError(
        `text exceeds MAX_NOTE_LENGTH=${MAX_NOTE_LENGTH} graphemes`
      );
    }
    if (target.type === 'day')
      await dayRepository.saveNote(target.localDate, edit);
    else await photoRepository.saveNote(target.photo, edit);
  }

  const store = createStore<NoteState>(() => ({
    dayNotes: new Map(),
    photoNotes: new Map(),
    unmatchedPhotoNotes: [],
    replacedNotes: [],
    saveNote,
    resolvePhotoNotes: photoRepository.resolveNotes,
    restoreReplacedNote: async (id) => findConflict(id)?.restoreText(),
    dismissReplacedNote: async (id) => findConflict(id)?.dismissText(),
  }));
  return store;
}
