import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '../config';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const APPEARANCES = {
  filled: { className: 'bg-accent-strong', color: 'surface' },
  outlined: {
    className: 'border border-separator-strong bg-surface',
    color: 'foreground',
  },
  destructive: {
    className: 'border border-separator-strong bg-surface',
    color: 'danger',
  },
  disabled: { className: 'bg-separator', color: 'foreground-tertiary' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'outlined' | 'destructive';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-5 py-2 ${appearance.className} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={COLORS[appearance.color]} />
      ) : (
        <>
          {icon && <Icon icon={icon} size={20} color={appearance.color} />}
          <Text
            size="callout"
            weight="bold"
            color={appearance.color}
            className="shrink text-center"
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}
