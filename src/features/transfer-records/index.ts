export * from './index.domain';
export * from './model/transfer-context';
