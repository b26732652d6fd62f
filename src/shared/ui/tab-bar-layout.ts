import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 58;
const TAB_BAR_MARGIN = 12;

/** Distance from the bottom of the window to the floating tab bar. */
export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
}

/** Bottom padding that keeps a tab screen's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarBottom() + TAB_BAR_HEIGHT + TAB_BAR_MARGIN;
}
