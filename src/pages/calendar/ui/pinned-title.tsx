import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeBackground } from '@/shared/ui';

import type { YearMonth } from '../model/year-month';
import { MonthTitle } from './month-title';

/** Stays at the top of the vertical list while `month` scrolls below it. */
export function PinnedTitle({ month }: { month: YearMonth }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0 h-[60px] items-center overflow-hidden border-b border-separator">
      <ThemeBackground offset={insets.top} />
      <MonthTitle month={month} />
    </View>
  );
}
