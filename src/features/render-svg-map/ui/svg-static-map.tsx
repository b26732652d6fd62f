import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useRegionIndex } from '@/entities/region';
import { COLORS, MAP_AREA_OPACITIES, MAP_COLORS } from '@/shared/config';
import { fitCamera, projectPoint } from '@/shared/lib/geo';
import type { StaticMapProps } from '@/shared/ports';

import { toScreenPoint } from '../model/camera';
import { buildScene } from '../model/scene';

/** With `showsLand` false it draws only the area and the dot, as an overlay for another map. */
export function SvgStaticMap({
  width,
  height,
  bounds,
  insets,
  area,
  dot,
  showsLand = true,
}: StaticMapProps & { showsLand?: boolean }) {
  const size = { width, height };
  const camera = fitCamera(bounds, size, insets);
  const { viewBox, unitsPerPoint, countries, areas } = buildScene(
    useRegionIndex(),
    camera,
    size,
    [area]
  );
  const { x, y } = toScreenPoint(camera, size, projectPoint(dot));
  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width={width} height={height} viewBox={viewBox}>
        <G
          stroke={COLORS.surface}
          strokeWidth={0.6 * unitsPerPoint}
          strokeLinejoin="round"
        >
          {showsLand && (
            <Path
              d={countries.map(({ path }) => path).join('')}
              fill={MAP_COLORS.cardLand}
            />
          )}
          {areas.map(({ code, color, path }) => (
            <Path
              key={code}
              testID={`map-area-${code}`}
              d={path}
              fill={color}
              fillOpacity={MAP_AREA_OPACITIES.card}
              strokeOpacity={0.5}
            />
          ))}
        </G>
        <G transform={`scale(${unitsPerPoint})`} fill={COLORS.accent}>
          <Circle cx={x} cy={y} r={11} fillOpacity={0.22} />
          <Circle
            testID="map-dot"
            cx={x}
            cy={y}
            r={5}
            stroke={COLORS.surface}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </View>
  );
}
