import { z } from 'zod';

import { THEME_COLORS, type ThemeColor } from '@/shared/config';

/** One record per key. Home country and region share one, so that a merge never mixes two homes. */
export const settingsSchema = z.object({
  home: z.object({
    homeCountry: z.string().length(2).nullable(),
    homeRegion: z.string().min(2).max(32).nullable(),
  }),
  themeColor: z.enum(Object.keys(THEME_COLORS) as ThemeColor[]),
  language: z.enum(['system', 'en', 'ja']),
  photosSwitch: z.boolean(),
  calendarMode: z.enum(['paged', 'vertical']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Home = Settings['home'];
export type Preferences = Home & Omit<Settings, 'home'>;

export const DEFAULT_SETTINGS: Settings = {
  home: { homeCountry: null, homeRegion: null },
  themeColor: 'coral',
  language: 'system',
  photosSwitch: true,
  calendarMode: 'paged',
};
