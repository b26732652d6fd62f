export * from './create-services';
export * from './start-services';
