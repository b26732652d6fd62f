export type { Language } from './language';
export { LocaleProvider, useLocale } from './locale-provider';
