export * from './index.domain';
export * from './model/preference-context';
