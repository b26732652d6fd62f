import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useNoteStore,
  type NoteTarget,
  type ReplacedNote,
} from '@/entities/note';
import { useLocale } from '@/shared/i18n';
import { InlineAlert, useSaveErrorHandler } from '@/shared/ui';

import { useNoteDraftStore } from '../model/note-draft-context';
import { getStoredText } from '../model/note-target';
import { useReplacedNotes } from '../model/use-replaced-notes';

function ReplacedNoteAlert({
  note: { id, text, localDate, target },
  isBesideField,
}: {
  note: ReplacedNote;
  isBesideField: boolean;
}) {
  const { t } = useTranslation('note', { keyPrefix: 'replaced' });
  const { formatDate } = useLocale();
  const currentText = useNoteStore(
    (state) => target && getStoredText(state, target)
  );
  const restoreNote = useNoteStore((state) => state.restoreReplacedNote);
  const dismissNote = useNoteStore((state) => state.dismissReplacedNote);
  const finishEditing = useNoteDraftStore((state) => state.finishEditing);
  const handleSaveError = useSaveErrorHandler();

  async function restoreText() {
    // An open draft would hide the restored text, and then overwrite it.
    if (target) await finishEditing(target);
    await restoreNote(id);
  }

  const lines = [
    t(isBesideField ? 'field' : (target?.type ?? 'photo'), {
      date: formatDate(localDate),
    }),
    t('text', { text }),
    !isBesideField && currentText && t('currentText', { text: currentText }),
  ];
  return (
    <InlineAlert
      icon={RotateCcw}
      message={lines.filter(Boolean).join('\n')}
      actions={[
        {
          label: t('discard'),
          onPress: () => dismissNote(id).catch(handleSaveError),
        },
        {
          label: t('restore'),
          onPress: () => restoreText().catch(handleSaveError),
        },
      ]}
    />
  );
}

/** Offers to restore the texts that concurrent edits replaced: those of `target`, or else all. */
export function ReplacedNoteAlerts({ target }: { target?: NoteTarget }) {
  const notes = useReplacedNotes(target);
  if (notes.length === 0) return null;
  return (
    <View className="gap-2">
      {notes.map((note) => (
        <ReplacedNoteAlert
          key={note.id}
          note={note}
          isBesideField={target !== undefined}
        />
      ))}
    </View>
  );
}
