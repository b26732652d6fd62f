export * from './index.domain';
export * from './model/device-state-context';
