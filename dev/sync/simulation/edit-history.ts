import assert from 'node:assert/strict';

import type { NoteTarget } from '@/entities/note/index.domain';

import type { SimulatedPhone } from './simulated-phone';

export function readNoteText(
  phone: SimulatedPhone,
  target: NoteTarget
): string | undefined {
  const { dayNotes, photoNotes } = phone.noteStore.getState();
  const note =
    target.type === 'day'
      ? dayNotes.get(target.localDate)
      : photoNotes.get(target.photo.assetId);
  return note?.text;
}

/** An oracle that knows only what each user saw and typed: no timestamps and no version vectors. */
export function createEditHistory() {
  const authorsByText = new Map<string, SimulatedPhone>();
  const overwrittenTexts = new Set<string | undefined>();
  /** Overwritten texts that may be current all the same. */
  const revivableTexts = new Set<string | undefined>();
  let editCount = 0;

  async function editNote(
    phone: SimulatedPhone,
    target: NoteTarget,
    isDeletion: boolean
  ) {
    const text = isDeletion ? '' : `${phone.name}${++editCount}`;
    const visibleText = readNoteText(phone, target);
    await phone.noteStore.getState().saveNote(target, text, visibleText ?? '');
    overwrittenTexts.add(visibleText);
    if (!isDeletion) authorsByText.set(text, phone);
  }

  async function restoreNote(phone: SimulatedPhone) {
    const { replacedNotes, restoreReplacedNote } = phone.noteStore.getState();
    const note = replacedNotes.at(0);
    if (!note?.target) return;
    const visibleText = readNoteText(phone, note.target);
    await restoreReplacedNote(note.id).catch((error: unknown) => {
      // A restore can take two writes, and a crash between them leaves the first in effect.
      if (phone.faults.hasCrashed) {
        overwrittenTexts.add(visibleText);
        revivableTexts.add(visibleText).add(note.text);
      }
      throw error;
    });
    overwrittenTexts.add(visibleText);
    overwrittenTexts.delete(note.text);
    revivableTexts.add(note.text);
  }

  function assertNoLoss(finalTexts: readonly (string | undefined)[]): void {
    authorsByText.forEach((author, text) => {
      const isFinal = finalTexts.includes(text);
      if (overwrittenTexts.has(text)) {
        assert(
          !isFinal || revivableTexts.has(text),
          `text=${text} outlived the edit that was made on it`
        );
      } else {
        const { replacedNotes } = author.noteStore.getState();
        assert(
          isFinal || replacedNotes.some((note) => note.text === text),
          `text=${text} is neither current, overwritten by a user who saw it, nor restorable`
        );
      }
    });
  }

  return {
    editNote,
    restoreNote,
    assertNoLoss,
    countSavedTexts: () => authorsByText.size,
  };
}
