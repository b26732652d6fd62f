import mapValues from 'lodash/mapValues';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import { COLORS, FONT_FAMILY, FONT_SIZES } from '../config';

const SIZE_STYLES = StyleSheet.create(
  mapValues(FONT_SIZES, ([fontSize, lineHeight]) => ({
    fontFamily: FONT_FAMILY,
    fontSize,
    lineHeight,
  }))
);
const COLOR_STYLES = StyleSheet.create(
  mapValues(COLORS, (color) => ({ color }))
);
const WEIGHT_STYLES = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});

/** WCAG asks for text that scales to 200%. */
export const MAX_FONT_SCALE = 2;

/** The factor by which the phone's text size setting enlarges `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_STYLES;
  color?: keyof typeof COLOR_STYLES;
  weight?: keyof typeof WEIGHT_STYLES;
}

export function Text({
  size = 'base',
  color = 'foreground',
  weight = 'regular',
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        SIZE_STYLES[size],
        COLOR_STYLES[color],
        WEIGHT_STYLES[weight],
        style,
      ]}
      {...props}
    />
  );
}
