export * from './circle-index';
export * from './coordinates';
export * from './distance';
