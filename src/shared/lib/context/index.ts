export * from './required-context';
export * from './store-context';
