import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NoteTarget } from '@/entities/note';
import { COLORS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { Icon, InlineAlert, TextInput } from '@/shared/ui';

import { getTargetKey } from '../model/note-target';
import { useNoteForm } from '../model/use-note-form';
import { useReplacedNotes } from '../model/use-replaced-notes';
import { NOTE_APPEARANCES } from './note-appearances';
import { NoteToolbar } from './note-toolbar';
import { ReplacedNoteAlerts } from './replaced-note-alerts';

interface NoteEditorProps {
  target: NoteTarget;
}

function NoteField({ target }: NoteEditorProps) {
  const { t } = useTranslation(['note', 'common']);
  const { formatDate } = useLocale();
  const { text, errorMessage, retrySave, handleBlur, handleChangeText } =
    useNoteForm(target);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const appearance = NOTE_APPEARANCES[target.type];
  const hasAlert = useReplacedNotes(target).length > 0 || errorMessage !== null;
  const blurInput = () => inputRef.current?.blur();

  return (
    <View className="gap-2">
      <View
        className={`border ${appearance.className} ${isFocused ? appearance.focusedBorderClassName : appearance.borderClassName}`}
      >
        <TextInput
          ref={inputRef}
          aria-label={
            target.type === 'day'
              ? t('label.day', { date: formatDate(target.localDate) })
              : t('label.photo')
          }
          placeholder={t(`placeholder.${target.type}`)}
          placeholderTextColor={COLORS[appearance.hintColor]}
          keyboardAppearance={appearance.keyboardAppearance}
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            void handleBlur();
          }}
          multiline
          // A photo's note is one line, which wraps; Return ends editing.
          {...(target.type === 'photo' && {
            enterKeyHint: 'done',
            blurOnSubmit: true,
            onSubmitEditing: blurInput,
          })}
          autoComplete="off"
          textAlignVertical="top"
          className="max-h-56 py-3 pl-11 pr-4 leading-[21px] web:[field-sizing:content]"
          style={{ color: COLORS[appearance.textColor] }}
        />
        <View className="pointer-events-none absolute left-3.5 top-3">
          <Icon icon={PencilLine} size={20} color={appearance.tintColor} />
        </View>
        {/* It stays above an alert, whose buttons would otherwise move as they take the focus. */}
        {(isFocused || hasAlert) && (
          <NoteToolbar
            text={text}
            appearance={appearance}
            onDone={isFocused ? blurInput : undefined}
          />
        )}
      </View>
      {/* Below the input, so that an alert never pushes it under the keyboard. */}
      {errorMessage !== null && (
        <InlineAlert
          icon={CircleAlert}
          message={errorMessage}
          actions={
            retrySave ? [{ label: t('common:retry'), onPress: retrySave }] : []
          }
        />
      )}
      <ReplacedNoteAlerts target={target} />
    </View>
  );
}

/** The note of `target`, saved as it is typed. A different `target` gets a new field. */
export function NoteEditor({ target }: NoteEditorProps) {
  return <NoteField key={getTargetKey(target)} target={target} />;
}
