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
  const restoredTexts = new Set<string>();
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
    const { id, text, target } = note;
    const visibleText = readNoteText(phone, target);
    // The edit counts once it shows, even if removing the offer fails or a pull replaces it at once.
    const unsubscribe = phone.noteStore.subscribe(() => {
      if (visibleText !== text && readNoteText(phone, target) === text) {
        overwrittenTexts.add(visibleText).delete(text);
        restoredTexts.add(text);
      }
    });
    await restoreReplacedNote(id).finally(unsubscribe);
  }

  function assertNoLoss(finalTexts: readonly (string | undefined)[]): void {
    authorsByText.forEach((author, text) => {
      const isFinal = finalTexts.includes(text);
      if (overwrittenTexts.has(text)) {
        assert(
          !isFinal || restoredTexts.has(text),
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
