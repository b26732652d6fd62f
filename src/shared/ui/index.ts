export { Button } from './button';
export { ChoiceChip } from './choice-chip';
export { DoubleTapGuard } from './double-tap-guard';
export { Icon } from './icon';
export { IconButton } from './icon-button';
export { InlineAlert } from './inline-alert';
export { ListRow } from './list-row';
export { ListSection } from './list-section';
export { LoadingPlaceholder } from './loading-placeholder';
export { ModalSheet } from './modal-sheet';
export { ProgressBar } from './progress-bar';
export { Screen, ThemeBackground, ThemeColorContext } from './screen';
export { ScreenFooter } from './screen-footer';
export { ScreenHeader } from './screen-header';
export { SearchField } from './search-field';
export { SegmentedControl } from './segmented-control';
export { StatusMessage } from './status-message';
export {
  TAB_BAR_HEIGHT,
  useTabBarBottom,
  useTabBarInset,
} from './tab-bar-layout';
export { Text, useFontScale } from './text';
export { TextInput } from './text-input';
export { showToast, ToastHost } from './toast';
export { Touchable } from './touchable';
export { useHardwareBackHandler } from './use-hardware-back-handler';
export { useIsAnimationEnabled } from './use-is-animation-enabled';
export { useSaveErrorHandler } from './use-save-error-handler';
