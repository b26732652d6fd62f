import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { COLORS } from '@/shared/config';

/** The style of the circle around the pin. */
export const PIN_CIRCLE = {
  fillColor: `${COLORS.accent}24`,
  strokeColor: COLORS.accent,
  strokeWidth: 2,
};

/** The tip is at the center of the image, so that a map can center it on the coordinates. */
export function PinIcon() {
  return (
    <Svg width={48} height={96} viewBox="-24 -48 48 96">
      <Ellipse rx={6} ry={2.5} fill={COLORS.backdrop} fillOpacity={0.2} />
      <Path
        d="M0 0C-4 -8 -16 -16 -16 -28a16 16 0 0 1 32 0C16 -16 4 -8 0 0z"
        fill={COLORS.accent}
        stroke={COLORS.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-28} r={5.5} fill={COLORS.surface} />
    </Svg>
  );
}
