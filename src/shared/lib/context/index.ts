export * from './required-context';
