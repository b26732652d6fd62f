import { useLocale } from '@/shared/i18n';

import { usePreferenceStore } from './preference-context';

/** The phone's region stands in until the user has chosen a home. */
export function useHomeCountryCode(): string | null {
  const { countryCode } = useLocale();
  return (
    usePreferenceStore((state) => state.preferences.homeCountry) ?? countryCode
  );
}
