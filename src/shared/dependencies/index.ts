export * from './adapters-context';
