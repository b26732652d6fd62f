import Heart from 'lucide-react-native/icons/heart';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { View } from 'react-native';

import { Icon } from '@/shared/ui';

const MARK_CLASS_NAME =
  'pointer-events-none absolute h-[22px] w-[22px] items-center justify-center rounded-full bg-surface';

export function NoteMark({ className }: { className: string }) {
  return (
    <View className={`${MARK_CLASS_NAME} ${className}`}>
      <Icon
        icon={PencilLine}
        size={13}
        color="accent-strong"
        strokeWidth={2.2}
      />
    </View>
  );
}

export function FavoriteMark({ className }: { className: string }) {
  return (
    <View className={`${MARK_CLASS_NAME} ${className}`}>
      <Icon icon={Heart} size={13} color="accent" fill="accent" />
    </View>
  );
}
