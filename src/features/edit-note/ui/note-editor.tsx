import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  countCharacters,
  MAX_NOTE_LENGTH,
  type NoteTarget,
} from '@/entities/note';
import { COLORS } from '@/shared/config';
import { useLocale } from '@/shared/i18n';
import { Icon, InlineAlert, Text, TextInput, Touchable } from '@/shared/ui';

import { getTargetKey } from '../model/note-target';
import { useNoteForm } from '../model/use-note-form';
import { ReplacedNoteAlerts } from './replaced-note-alerts';

interface NoteEditorProps {
  target: NoteTarget;
}

/** A day's note is a card on a light screen; a photo's note lies over the photo. */
const APPEARANCES = {
  day: {
    className: 'rounded-container bg-surface',
    borderClassName: 'border-separator',
    focusedBorderClassName: 'border-foreground',
    tintColor: 'accent-strong',
    textColor: 'foreground-secondary',
    hintColor: 'foreground-tertiary',
    errorColor: 'danger',
    keyboardAppearance: 'light',
  },
  photo: {
    className: 'rounded-modal bg-foreground',
    borderClassName: 'border-foreground-secondary',
    focusedBorderClassName: 'border-separator-strong',
    tintColor: 'separator-strong',
    textColor: 'surface',
    hintColor: 'separator-strong',
    errorColor: 'accent',
    keyboardAppearance: 'dark',
  },
} as const;

function NoteField({ target }: NoteEditorProps) {
  const { t } = useTranslation(['note', 'common']);
  const { formatDate } = useLocale();
  const { text, errorMessage, retrySave, handleBlur, handleChangeText } =
    useNoteForm(target);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const appearance = APPEARANCES[target.type];
  const counts = {
    characterCount: countCharacters(text),
    maxLength: MAX_NOTE_LENGTH,
  };
  const isTooLong = counts.characterCount > MAX_NOTE_LENGTH;
  const blurInput = () => inputRef.current?.blur();

  return (
    <>
      {/* Above the input, where the keyboard cannot cover it. */}
      {errorMessage !== null && (
        <InlineAlert
          icon={CircleAlert}
          message={errorMessage}
          actions={
            retrySave ? [{ label: t('common:retry'), onPress: retrySave }] : []
          }
        />
      )}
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
        {(isFocused || isTooLong) && (
          <View className="-mt-3 min-h-11 flex-row items-center pl-11">
            <Text
              size="small"
              weight={isTooLong ? 'bold' : 'regular'}
              color={isTooLong ? appearance.errorColor : appearance.hintColor}
              className="flex-1"
            >
              {t('counter', counts)}
            </Text>
            {isFocused && (
              <Touchable
                onPress={blurInput}
                className="min-h-11 justify-center px-4"
              >
                <Text weight="bold" color={appearance.tintColor}>
                  {t('done')}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </>
  );
}

/** The note of `target`, saved as it is typed. A different `target` gets a new field. */
export function NoteEditor({ target }: NoteEditorProps) {
  return (
    <View className="gap-2">
      <ReplacedNoteAlerts target={target} />
      <NoteField key={getTargetKey(target)} target={target} />
    </View>
  );
}
