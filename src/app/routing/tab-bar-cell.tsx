import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { Text, Touchable } from '@/shared/ui';

export function TabBarCell({
  label,
  children,
  ...props
}: PressableProps & { label: string; children: ReactNode }) {
  const isSelected = props['aria-selected'];
  return (
    <Touchable
      className="flex-1 items-center justify-center gap-0.5"
      {...props}
    >
      {children}
      {/* The bar has a fixed height; system tab bars do not scale their labels either. */}
      <Text
        size="extra-small"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'accent-strong' : 'foreground-tertiary'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
