import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAdapters } from '../dependencies';
import { createRequiredContext } from '../lib/context';
import type { DeviceLocale } from '../ports';
import { createI18n } from './create-i18n';
import { createFormatter, type Formatter } from './formatter';
import { resolveLanguage, type Language } from './language';

type AppLocale = DeviceLocale & Formatter & { language: Language };

const [LocaleContext, useLocale] =
  createRequiredContext<AppLocale>('LocaleContext');
export { useLocale };

/** The phone's locale, read again on foreground because Android changes it without a restart. */
function useDeviceLocale(): DeviceLocale {
  const { device } = useAdapters();
  const [locale, setLocale] = useState(() => device.getLocale());
  useEffect(
    () =>
      device.subscribeToAppState(() => {
        const nextLocale = device.getLocale();
        setLocale((current) =>
          isEqual(current, nextLocale) ? current : nextLocale
        );
      }),
    [device]
  );
  return locale;
}

export function LocaleProvider({
  languageSetting,
  children,
}: {
  languageSetting: Language | 'system';
  children: ReactNode;
}) {
  const deviceLocale = useDeviceLocale();
  const language = resolveLanguage(languageSetting, deviceLocale);
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({
      ...deviceLocale,
      ...createFormatter(language, deviceLocale),
      language,
    }),
    [deviceLocale, language]
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
