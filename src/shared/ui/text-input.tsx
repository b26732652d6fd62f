import type { ComponentPropsWithRef } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { COLORS } from '../config';
import { MAX_FONT_SCALE } from './text';

/** A borderless input in the app's font. Its container draws the border and the focus state. */
export function TextInput({
  className = '',
  ...props
}: ComponentPropsWithRef<typeof NativeTextInput>) {
  return (
    <NativeTextInput
      placeholderTextColor={COLORS['foreground-tertiary']}
      selectionColor={COLORS.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`min-h-11 min-w-0 font-sans text-[15px] text-foreground web:outline-none ${className}`}
      {...props}
    />
  );
}
