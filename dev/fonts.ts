import inter400 from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import inter500 from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import inter600 from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import inter700 from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import noto400 from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2';
import noto500 from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2';
import noto600 from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-600-normal.woff2';
import noto700 from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-700-normal.woff2';

import { FONT_FAMILY } from '@/shared/config';

const JAPANESE_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FF00-FFEF, U+20000-2FFFF';
const FONT_FILES = [
  ['400', inter400, noto400],
  ['500', inter500, noto500],
  ['600', inter600, noto600],
  ['700', inter700, noto700],
];

/** Noto Sans JP joins the app's font family in place of the phone's Japanese system font. */
export async function loadFonts(language: 'en' | 'ja'): Promise<void> {
  await Promise.all(
    FONT_FILES.flatMap(([weight, latinUrl, japaneseUrl]) => {
      const latin = new FontFace(FONT_FAMILY, `url("${latinUrl}")`, { weight });
      const japanese = new FontFace(FONT_FAMILY, `url("${japaneseUrl}")`, {
        weight,
        unicodeRange: JAPANESE_RANGE,
      });
      document.fonts.add(latin).add(japanese);
      return language === 'ja' ? [latin.load(), japanese.load()] : latin.load();
    })
  );
}
