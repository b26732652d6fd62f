export * from './index.domain';
export * from './model/preference-context';
export { useHomeCountryCode } from './model/use-home-country-code';
