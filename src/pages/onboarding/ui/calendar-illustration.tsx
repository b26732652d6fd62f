import { View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  Rect,
  Text,
} from 'react-native-svg';

import { usePlaceLabels } from '@/entities/region';
import {
  COLORS,
  FONT_FAMILY,
  REGION_COLORS,
  SHADOWS,
  THEME_COLORS,
} from '@/shared/config';

const { amber, blue, coral, green, violet } = THEME_COLORS;
const COLUMN_COUNT = 5;
const CELL_SIZE = 56;
const COLUMN_PITCH = 60;
const ROW_PITCH = 86;
const FIRST_DAY = 11;

/** Silhouettes in a cell's coordinates. */
const SHAPES = {
  torii:
    'M9 22q19 4 38 0l-2 6h-5v4h5v3h-5v21h-4V35H20v21h-4V35h-5v-3h5v-4h-5zm11 6v4h6v-4zm10 0v4h6v-4z',
  pagoda:
    'M31 8h1v8q4 5 11 6l-7 2v3q4 4 10 5l-9 2v3q5 4 12 5l-11 2v12H25V44l-11-2q7-1 12-5v-3l-9-2q6-1 10-5v-3l-7-2q7-1 11-6z',
  mountains: 'M0 48l15-19 9 10 12-19 20 27v9H0z',
  tower:
    'M30 8h1q1 19 5 31h2v3h-1q3 8 8 14h-8q-6-12-13 0h-8q5-6 8-14h-1v-3h2q4-12 5-31zm-2 31h5l-2.5-9z',
  castle:
    'M8 56V36l5-10 5 10v4h5V29l6-13 6 13v11h5v-4l5-10 5 10v20H33v-6a4 4 0 0 0-8 0v6z',
  sailboat:
    'M30 16l13 23H30zm-2 6v17H17zM14 41h31l-5 6H19zM0 50q7-4 14 0t14 0 14 0 14 0v6H0z',
};

/** Null is a day without photos. */
const CELLS = [
  null,
  { shape: SHAPES.torii, colors: coral },
  { shape: SHAPES.pagoda, colors: amber },
  { shape: SHAPES.mountains, colors: green },
  null,
  { shape: SHAPES.tower, colors: blue },
  { shape: SHAPES.castle, colors: violet },
  null,
  { shape: SHAPES.sailboat, colors: blue },
  { shape: SHAPES.mountains, colors: amber },
];

const BANDS = [
  { code: 'JP-26', cellIndex: 1, cellCount: 3, color: REGION_COLORS[3] },
  { code: 'FR', cellIndex: 5, cellCount: 2, color: REGION_COLORS[0] },
  { code: 'JP-47', cellIndex: 8, cellCount: 2, color: REGION_COLORS[2] },
];

function getCellTransform(cellIndex: number): string {
  return `translate(${(cellIndex % COLUMN_COUNT) * COLUMN_PITCH} ${Math.floor(cellIndex / COLUMN_COUNT) * ROW_PITCH})`;
}

export function CalendarIllustration() {
  const { getAreaName } = usePlaceLabels();
  return (
    <View
      aria-hidden
      className="mx-5 mb-8 mt-3 rounded-modal border border-separator bg-surface p-4"
      style={{ boxShadow: SHADOWS.floating, transform: [{ rotate: '-2deg' }] }}
    >
      <View className="aspect-[296/166]">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 296 166"
          fontFamily={FONT_FAMILY}
          fontSize={12}
          fontWeight="600"
        >
          <Defs>
            <ClipPath id="illustration-cell">
              <Rect width={CELL_SIZE} height={CELL_SIZE} rx={11} />
            </ClipPath>
          </Defs>
          {CELLS.map((cell, index) => (
            <G key={index} transform={getCellTransform(index)}>
              <Rect
                width={CELL_SIZE}
                height={CELL_SIZE}
                rx={11}
                fill={cell?.colors.tint ?? COLORS.fill}
              />
              {cell && <Circle cx={45} cy={12} r={5} fill={COLORS.surface} />}
              {cell && (
                <Path
                  d={cell.shape}
                  fill={cell.colors.swatch}
                  fillRule="evenodd"
                  clipPath="url(#illustration-cell)"
                />
              )}
              <Text
                x={6}
                y={16}
                fill={COLORS[cell ? 'foreground' : 'foreground-tertiary']}
              >
                {FIRST_DAY + index}
              </Text>
            </G>
          ))}
          {BANDS.map(({ code, cellIndex, cellCount, color }) => (
            <G key={code} transform={getCellTransform(cellIndex)}>
              <Rect
                y={COLUMN_PITCH}
                width={(cellCount - 1) * COLUMN_PITCH + CELL_SIZE}
                height={20}
                rx={10}
                fill={color}
              />
              <Text x={10} y={COLUMN_PITCH + 14} fill={COLORS.surface}>
                {getAreaName(code)}
              </Text>
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}
