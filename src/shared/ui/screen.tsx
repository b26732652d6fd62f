import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, THEME_COLORS, type ThemeColor } from '../config';

export const ThemeColorContext = createContext<ThemeColor>('coral');

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
});

/** The root of a screen: the theme's background, and padding for the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  const { tint } = THEME_COLORS[useContext(ThemeColorContext)];
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{ paddingTop: insets.top }}
    >
      <LinearGradient
        testID="theme-background"
        colors={[tint, COLORS.background]}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}
