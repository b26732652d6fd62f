import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  isWithinLengthLimit,
  MAX_NOTE_LENGTH,
  useNoteStore,
  type NoteTarget,
} from '@/entities/note';
import { showToast } from '@/shared/ui';

import { useNoteDraftStore } from './note-draft-context';
import type { DraftError } from './note-draft-store';
import { getStoredText, getTargetKey } from './note-target';

/**
 * The autosaving form of one note. `target` must not change while the caller is mounted.
 * Typed text is never rewritten, because that would end an input method's composition.
 */
export function useNoteForm(target: NoteTarget) {
  const { t } = useTranslation('note');
  const draft = useNoteDraftStore(
    (state) => state.drafts[getTargetKey(target)]
  );
  const storedText = useNoteStore((state) => getStoredText(state, target));
  const updateDraft = useNoteDraftStore((state) => state.updateDraft);
  const finishEditing = useNoteDraftStore((state) => state.finishEditing);
  const saveDrafts = useNoteDraftStore((state) => state.saveDrafts);
  const text = draft?.text ?? storedText;

  const { control, setValue } = useForm({ defaultValues: { text } });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: isWithinLengthLimit },
  });
  useEffect(
    () => setValue('text', text, { shouldValidate: true }),
    [setValue, text]
  );

  const getErrorMessage = (error: DraftError) =>
    t(error, { maxLength: MAX_NOTE_LENGTH });

  /** Reports by toast, because the field may be off screen when the write settles. */
  async function handleBlur() {
    const error = await finishEditing(target);
    if (error) showToast(getErrorMessage(error), { isError: true });
  }
  const handleUnmount = useEffectEvent(handleBlur);
  useEffect(() => () => void handleUnmount(), []);

  const error = draft?.hasFailed
    ? 'saveFailed'
    : fieldState.invalid && 'tooLong';
  return {
    text: field.value,
    errorMessage: error ? getErrorMessage(error) : null,
    retrySave: draft?.hasFailed ? saveDrafts : null,
    handleBlur,
    handleChangeText(typedText: string) {
      field.onChange(typedText);
      updateDraft(target, typedText);
    },
  };
}
