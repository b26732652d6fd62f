import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { TextInput } from './text-input';
import { Touchable } from './touchable';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  onSubmit?(): void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  onSubmit,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-control border bg-surface pl-3.5 ${isFocused ? 'border-foreground' : 'border-separator-strong'}`}
    >
      <Icon icon={Search} size={20} color="foreground-tertiary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="flex-1"
      />
      {value !== '' && (
        <Touchable
          aria-label={t('clearText')}
          onPress={() => onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon icon={CircleX} size={18} color="foreground-tertiary" />
        </Touchable>
      )}
    </View>
  );
}
