import { useRef } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';

/** Limits the wait, because the promise of a system dialog may never settle. */
const PENDING_PRESS_TIMEOUT_MS = 2000;

/**
 * A Pressable that dims while pressed and has the button role by default.
 * A button ignores presses while the promise that `onPress` returned is pending.
 */
export function Touchable({
  className = '',
  role = 'button',
  onPress,
  ...props
}: PressableProps) {
  const blockedUntilMsRef = useRef(0);

  function handlePress(event: GestureResponderEvent) {
    if (performance.now() < blockedUntilMsRef.current) return;
    const result: unknown = onPress?.(event);
    if (role !== 'button' || !(result instanceof Promise)) return;
    blockedUntilMsRef.current = performance.now() + PENDING_PRESS_TIMEOUT_MS;
    void result.finally(() => (blockedUntilMsRef.current = 0));
  }

  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
