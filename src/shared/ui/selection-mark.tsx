import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';

export function SelectionMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full ${isChecked ? 'bg-accent-strong' : 'border-2 border-separator-strong'}`}
    >
      {isChecked && (
        <Icon icon={Check} size={15} color="surface" strokeWidth={3} />
      )}
    </View>
  );
}
