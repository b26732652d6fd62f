export * from './index.domain';
export * from './model/sync-context';
