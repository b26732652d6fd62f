import {
  toast,
  ToastPosition,
  Toasts,
} from '@backpackapp-io/react-native-toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';

import { SHADOWS } from '../config';
import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToastOptions {
  isError?: boolean;
  action?: Action;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
/** Lifts the library's bottom position above the tab bar. */
const EXTRA_INSETS = { bottom: 40 };

export function showToast(
  message: string,
  { isError = false, action }: ToastOptions = {}
): void {
  AccessibilityInfo.announceForAccessibility(message);
  toast(message, {
    duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    position: ToastPosition.BOTTOM,
    disableShadow: true,
    customToast: ({ id, width }) => (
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
            onPress={() => {
              toast.dismiss(id);
              action.onPress();
            }}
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
  return (
    <Toasts
      extraInsets={EXTRA_INSETS}
      globalLimit={2}
      preventScreenReaderFromHiding
    />
  );
}
