export * from './index.domain';
export * from './model/skip-place-context';
