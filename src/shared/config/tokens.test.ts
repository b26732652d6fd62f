import { COLORS, REGION_COLORS } from './tokens';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(REGION_COLORS)(
  'white text on %s has a contrast of at least 4.5:1',
  (color) => {
    const contrast =
      (getLuminance(COLORS.surface) + 0.05) / (getLuminance(color) + 0.05);
    expect(contrast).toBeGreaterThanOrEqual(4.5);
  }
);
