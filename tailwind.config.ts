import mapValues from 'lodash/mapValues';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import {
  COLORS,
  FONT_FAMILY,
  FONT_SIZES,
  RADII,
  SPACING_UNIT,
} from './src/shared/config/tokens';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element declares about 50 `--tw-*` variables, which slows style recalculation.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    // Declared in px because NativeWind's rem is 14 on a phone and 16 in a browser.
    spacing: mapValues(defaultTheme.spacing, (value, step) =>
      step === 'px' ? value : `${Number(step) * SPACING_UNIT}px`
    ),
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    fontSize: mapValues(FONT_SIZES, ([size, lineHeight]): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    // Outside `extend`, the preset's system font would override it on a phone.
    extend: { fontFamily: { sans: [FONT_FAMILY] } },
  },
} satisfies Config;
