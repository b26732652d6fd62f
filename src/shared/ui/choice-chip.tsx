import { View } from 'react-native';

import type { Action } from './button';
import { Text } from './text';
import { Touchable } from './touchable';

/** One option of a single choice. Its container takes the radiogroup role. */
export function ChoiceChip({
  label,
  isSelected,
  onPress,
}: Action & { isSelected: boolean }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <View
        className={`rounded-full border px-4 py-2 ${isSelected ? 'border-accent-strong bg-accent-strong' : 'border-separator-strong bg-surface'}`}
      >
        <Text
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'surface' : 'foreground'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
