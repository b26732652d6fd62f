// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
import mapValues from 'lodash/mapValues';

import type { Language } from './language';
import * as namespaces from './messages';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: mapValues(namespaces, language) },
    initAsync: false,
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  // The built-in format caches an Intl.NumberFormat per combination of a message's other values.
  const numberFormat = new Intl.NumberFormat(language);
  instance.services.formatter?.add('number', (value: number) =>
    numberFormat.format(value)
  );
  return instance;
}
