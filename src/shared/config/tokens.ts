/** Design tokens. Tailwind and TypeScript both read this file; sizes are in points. */
export const COLORS = {
  accent: '#FF385C',
  'accent-strong': '#E00B41',
  'accent-subtle': '#FFE4E9',
  danger: '#C13515',
  surface: '#FFFFFF',
  background: '#FAFAFA',
  fill: '#F7F7F7',
  'fill-strong': '#F2F2F2',
  separator: '#EDEDED',
  'separator-strong': '#DDDDDD',
  foreground: '#222222',
  'foreground-secondary': '#3F3F3F',
  'foreground-tertiary': '#666666',
  backdrop: '#000000',
} as const;

/** Indexed by a region's or country's `colorIndex`. White text has a contrast of at least 4.5:1 on each. */
export const REGION_COLORS = [
  '#2F62D9',
  '#B45309',
  '#0F7F78',
  '#C0245C',
  '#6D45C8',
  '#3F7D20',
  '#C8372D',
  '#0B72A5',
  '#A332A8',
  '#856A00',
  '#3F4A8C',
  '#8A4B38',
] as const;

/** `tint` is the top of the screen gradient; `swatch` represents the theme in Settings. */
export const THEME_COLORS = {
  coral: { tint: '#FFE8EC', swatch: '#FF385C' },
  amber: { tint: '#FFEFD6', swatch: '#D97706' },
  green: { tint: '#E1F4E4', swatch: '#2E9E5B' },
  blue: { tint: '#E0EFFF', swatch: '#2F80ED' },
  violet: { tint: '#EFE9FF', swatch: '#8257E5' },
  gray: { tint: '#EEEEF0', swatch: '#71717A' },
} as const;

export type ThemeColor = keyof typeof THEME_COLORS;

export const MAP_COLORS = {
  sea: '#D6E8F2',
  land: '#FBFAF6',
  countryBorder: '#B4C3CC',
  regionBorder: '#DEDCD4',
  grid: '#7C8C96',
  /** The land around the destination on a trip card. */
  cardLand: '#F0F0F0',
} as const;

/** Opacity of a place's color on a map. */
export const MAP_AREA_OPACITIES = { regular: 0.38, faint: 0.13, card: 0.28 };

export const RADII = { control: 12, container: 16, modal: 24, full: 999 };

/** [font size, line height] */
export const FONT_SIZES = {
  'title-large': [26, 34],
  title: [22, 29],
  'title-small': [20, 26],
  heading: [17, 23],
  callout: [16, 22],
  subheading: [15, 20],
  base: [14, 20],
  footnote: [13, 18],
  small: [12, 16],
  'extra-small': [11, 14],
} as const;

export const FONT_FAMILY = 'Inter';

/** Values for the `boxShadow` style property. */
export const SHADOWS = {
  raised: '0 2px 10px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.1)',
  marker: '0 2px 6px rgba(0, 0, 0, 0.25)',
};

export const SPACING_UNIT = 4;
export const SCREEN_MARGIN = 16;
export const ICON_STROKE_WIDTH = 1.8;
