import type { NoteState, NoteTarget } from '@/entities/note/index.domain';

export function getTargetKey(target: NoteTarget): string {
  return target.type === 'day'
    ? `day:${target.localDate}`
    : `photo:${target.photo.assetId}`;
}

/** Empty when `target` has no note. */
export function getStoredText(state: NoteState, target: NoteTarget): string {
  const note =
    target.type === 'day'
      ? state.dayNotes.get(target.localDate)
      : state.photoNotes.get(target.photo.assetId);
  return note?.text ?? '';
}
