import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  action?: Action;
  children?: ReactNode;
}

/** An empty or error state. */
export function StatusMessage({
  icon,
  title,
  description,
  action,
  children,
}: StatusMessageProps) {
  return (
    <View className="items-center gap-2 rounded-container border border-dashed border-separator-strong bg-surface px-6 py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-accent-subtle">
        <Icon icon={icon} size={32} color="accent" />
      </View>
      <Text role="heading" size="callout" weight="bold" className="text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text
          size="footnote"
          color="foreground-tertiary"
          className="text-center"
        >
          {description}
        </Text>
      )}
      {children}
      {action && <Button {...action} className="mt-3 min-w-[200px]" />}
    </View>
  );
}
