import {
  toast,
  ToastPosition,
  Toasts,
} from '@backpackapp-io/react-native-toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '../config';
import type { Action } from './button';
import { Icon } from './icon';
import { useTabBarInset } from './tab-bar-layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToastOptions {
  isError?: boolean;
  action?: Action;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** What the library adds to the distance between a toast and the bottom of the window. */
const LIBRARY_BOTTOM_MARGIN = 36;

export function showToast(
  message: string,
  { isError = false, action }: ToastOptions = {}
): void {
  function runAction() {
    toast.dismiss(toastId);
    action?.onPress();
  }

  AccessibilityInfo.announceForAccessibility(message);
  const toastId = toast(message, {
    duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    position: ToastPosition.BOTTOM,
    disableShadow: true,
    // The library makes the whole toast one accessible element, which hides the button from VoiceOver.
    onPress: async () => {
      if (await AccessibilityInfo.isScreenReaderEnabled()) runAction();
    },
    customToast: ({ width }) => (
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-control border border-separator bg-surface px-4"
        style={{ width, boxShadow: SHADOWS.floating }}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          size={20}
          color={isError ? 'danger' : 'accent'}
        />
        <Text size="subheading" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Touchable
            className="min-h-11 min-w-11 items-center justify-center"
            onPress={runAction}
          >
            <Text size="subheading" weight="bold" color="accent-strong">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    ),
  });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library raises a toast by twice the bottom inset and lowers it by the top inset.
  const bottom =
    useTabBarInset() + insets.top - 2 * insets.bottom - LIBRARY_BOTTOM_MARGIN;
  return (
    <Toasts
      extraInsets={{ bottom }}
      globalLimit={2}
      preventScreenReaderFromHiding
    />
  );
}
