import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../config';

/** Holds a screen's main button above the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2 px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }}
    >
      {children}
    </View>
  );
}
