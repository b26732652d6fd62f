import { View } from 'react-native';

import { SHADOWS } from '../config';
import { Text, useFontScale } from './text';
import { Touchable } from './touchable';

/** At font scale 1. Segments that do not fit wrap to another row. */
const MIN_SEGMENT_WIDTH = 70;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const flexBasis = MIN_SEGMENT_WIDTH * useFontScale();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap rounded-control bg-separator px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="grow py-1"
            style={{ flexBasis }}
          >
            <View
              className={`min-h-9 grow items-center justify-center rounded-[9px] px-1 ${isSelected ? 'bg-surface' : ''}`}
              style={isSelected && { boxShadow: SHADOWS.raised }}
            >
              <Text
                size="footnote"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'foreground' : 'foreground-tertiary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
