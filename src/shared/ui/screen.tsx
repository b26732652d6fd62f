import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, THEME_COLORS, type ThemeColor } from '../config';

export const ThemeColorContext = createContext<ThemeColor>('coral');

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
});

/** A pinned header repeats it, shifted up by `offset`, to hide the content that scrolls below. */
export function ThemeBackground({
  offset = 0,
  testID,
}: {
  offset?: number;
  testID?: string;
}) {
  const { tint } = THEME_COLORS[useContext(ThemeColorContext)];
  return (
    <LinearGradient
      testID={testID}
      colors={[tint, COLORS.background]}
      style={[styles.gradient, { marginTop: -offset }]}
    />
  );
}

/** The root of a screen: the theme's background, and padding for the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{ paddingTop: insets.top }}
    >
      <ThemeBackground testID="theme-background" />
      {children}
    </View>
  );
}
