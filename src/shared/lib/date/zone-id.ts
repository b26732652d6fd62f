import { getTimezoneOffset } from 'date-fns-tz';
import memoize from 'lodash/memoize';

/**
 * Hermes accepts only the IDs that the system lists. Apple's list omits the first two, and an
 * older system lacks those added since Android 7. A fallback is the zone's former name, or else
 * the older zone with the closest offsets.
 */
const FALLBACK_ZONE_IDS: Partial<Record<string, string>> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Etc/UTC': 'UTC',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Santiago',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Rio_Gallegos',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Almaty',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Returns `tzId`, or its fallback when this phone's `Intl` rejects it. */
export const resolveZoneId = memoize((tzId: string): string => {
  const fallbackId = FALLBACK_ZONE_IDS[tzId];
  return fallbackId && Number.isNaN(getTimezoneOffset(tzId))
    ? fallbackId
    : tzId;
});
