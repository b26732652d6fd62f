export * from './index.domain';
