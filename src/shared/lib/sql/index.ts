export * from './errors';
export * from './statements';
