import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCharacters, MAX_NOTE_LENGTH } from '@/entities/note';
import { Text, Touchable } from '@/shared/ui';

import type { NoteAppearance } from './note-appearances';

interface NoteToolbarProps {
  text: string;
  appearance: NoteAppearance;
  /** Omitted while the field has no focus. */
  onDone?(): void;
}

/** The character counter, and a button that closes the keyboard. */
export function NoteToolbar({ text, appearance, onDone }: NoteToolbarProps) {
  const { t } = useTranslation('note');
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  return (
    <View className="-mt-3 min-h-11 flex-row items-center pl-11">
      <Text
        size="small"
        weight={isTooLong ? 'bold' : 'regular'}
        color={isTooLong ? appearance.errorColor : appearance.hintColor}
        className="flex-1"
      >
        {t('counter', { characterCount, maxLength: MAX_NOTE_LENGTH })}
      </Text>
      {onDone && (
        <Touchable onPress={onDone} className="min-h-11 justify-center px-4">
          <Text weight="bold" color={appearance.tintColor}>
            {t('done')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
