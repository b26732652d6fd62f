import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { SelectionMark } from './selection-mark';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value?: string;
  /** Replaces the chevron or selection mark of a pressable row. */
  trailing?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  icon,
  label,
  description,
  value,
  trailing,
  role = 'button',
  isChecked,
  isDisabled,
  onPress,
}: ListRowProps) {
  const indicator =
    isChecked === undefined ? (
      <Icon icon={ChevronRight} size={18} color="foreground-tertiary" />
    ) : (
      <SelectionMark isChecked={isChecked} />
    );
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <View className="shrink grow gap-0.5">
        <Text weight="semibold">{label}</Text>
        {description !== undefined && (
          <Text size="footnote" color="foreground-tertiary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="foreground-tertiary" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? indicator : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
