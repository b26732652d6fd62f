import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { COLORS, ICON_STROKE_WIDTH } from '../config';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: keyof typeof COLORS;
  fill?: keyof typeof COLORS;
  strokeWidth?: number;
}

/** Decorative: the enclosing control supplies the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'foreground',
  fill,
  strokeWidth = ICON_STROKE_WIDTH,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={COLORS[color]}
        fill={fill ? COLORS[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
