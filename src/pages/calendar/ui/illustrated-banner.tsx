import { useContext } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { COLORS, THEME_COLORS } from '@/shared/config';
import { Text, ThemeColorContext } from '@/shared/ui';

import { MAX_GRID_FONT_SCALE } from '../model/month-metrics';

interface IllustratedBannerProps {
  title: string;
  subtitle?: string;
  testID: string;
}

/** Takes the photo banner's place: a house below hills, drawn in the theme color. */
export function IllustratedBanner({
  title,
  subtitle,
  testID,
}: IllustratedBannerProps) {
  const { swatch, tint } = THEME_COLORS[useContext(ThemeColorContext)];
  return (
    <View
      testID={testID}
      className="flex-1 overflow-hidden rounded-container border border-separator bg-surface"
    >
      <View aria-hidden className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 160"
          preserveAspectRatio="xMaxYMax slice"
        >
          <G fill={swatch}>
            <Circle cx={312} cy={44} r={28} opacity={0.08} />
            <Circle cx={312} cy={44} r={16} opacity={0.55} />
            <Path
              d="M96 160l76-62q8-6 16 0l16 12 44-42q9-8 18 0l46 44 16-12q7-5 14 0l18 14v46z"
              fill={tint}
            />
            <Path d="M0 122q60-24 140 0t220-6v44H0z" opacity={0.14} />
            <Path d="M0 146q90-14 170-8t190-4v26H0z" opacity={0.22} />
            <Path d="M262 122l16-13 16 13v20h-32z" fill={COLORS.surface} />
            <Path d="M274 142v-9a4 4 0 0 1 8 0v9z" opacity={0.8} />
            <Path
              d="M303 138l8-26 8 26h-7v4h-2v-4zM321 138l6-18 6 18h-5v4h-2v-4z"
              opacity={0.6}
            />
          </G>
          <Path
            d="M258 124l20-16 20 16"
            fill="none"
            stroke={swatch}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View className="w-[78%] gap-0.5 p-4">
        <Text
          size={subtitle === undefined ? 'subheading' : 'heading'}
          weight="bold"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            size="footnote"
            color="foreground-tertiary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
