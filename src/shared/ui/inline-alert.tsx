import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface InlineAlertProps {
  icon: LucideIcon;
  message: string;
  /** One action sits beside the message; several sit below it. */
  actions?: readonly Action[];
}

export function InlineAlert({ icon, message, actions = [] }: InlineAlertProps) {
  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-control border border-accent/30 bg-accent-subtle px-3 py-1"
    >
      <View
        className={`shrink grow flex-row items-center gap-2.5 py-2 ${actions.length > 1 ? 'basis-full' : 'basis-1/2'}`}
      >
        <Icon icon={icon} size={20} color="danger" />
        <Text size="footnote" className="flex-1">
          {message}
        </Text>
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          className="min-h-11 justify-center"
        >
          <View className="rounded-full border border-separator-strong bg-surface px-3 py-1.5">
            <Text size="footnote" weight="bold">
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
