export * from './bounds';
export * from './circle-index';
export * from './coordinates';
export * from './distance';
export * from './grow-bounds';
export * from './mercator';
