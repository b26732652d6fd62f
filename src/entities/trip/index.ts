export * from './api/use-trips';
export * from './index.domain';
