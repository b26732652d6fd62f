import type { ComponentProps } from 'react';
import type { PressableProps } from 'react-native';

import { Icon, Touchable } from '@/shared/ui';

type ViewerButtonProps = PressableProps &
  Pick<ComponentProps<typeof Icon>, 'icon' | 'fill'>;

/** An icon button on black. */
export function ViewerButton({ icon, fill, ...props }: ViewerButtonProps) {
  return (
    <Touchable className="h-11 w-11 items-center justify-center" {...props}>
      <Icon
        icon={icon}
        size={24}
        color={props.disabled ? 'foreground-tertiary' : (fill ?? 'surface')}
        fill={fill}
      />
    </Touchable>
  );
}
