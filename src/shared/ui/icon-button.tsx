import type { LucideIcon } from 'lucide-react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

/** `label` is read by screen readers only. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${variant === 'outlined' ? 'border border-separator bg-surface' : ''}`}
    >
      <Icon
        icon={icon}
        color={isDisabled ? 'separator-strong' : 'foreground'}
      />
    </Touchable>
  );
}
