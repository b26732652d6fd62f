import path from 'node:path';

import sharp from 'sharp';

import { COLORS, THEME_COLORS } from '@/shared/config';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SIZE = 1024;
/** Keeps the logo inside the circle of 66/108 of an adaptive icon that no launcher mask crops. */
const ADAPTIVE_LOGO_SIZE = 624;

const BACKGROUND_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">
  <linearGradient id="tint" x2="0" y2="1">
    <stop stop-color="${THEME_COLORS.coral.tint}"/><stop offset=".8" stop-color="${COLORS.surface}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#tint)"/>
</svg>`;

async function generateIcons() {
  const logo = await sharp(path.join(ASSETS_DIRECTORY, 'logo.svg'))
    .png()
    .toBuffer();
  const margin = (ICON_SIZE - ADAPTIVE_LOGO_SIZE) / 2;
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': sharp(Buffer.from(BACKGROUND_SVG))
      .composite([{ input: logo }])
      .removeAlpha(),
    'adaptive-icon.png': sharp(logo).resize(ADAPTIVE_LOGO_SIZE).extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    }),
    'splash-icon.png': sharp(logo),
  };
  for (const [fileName, image] of Object.entries(images))
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSETS_DIRECTORY, fileName));
}

void generateIcons();
