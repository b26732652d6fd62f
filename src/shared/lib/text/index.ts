export * from './parse-json';
export * from './search-text';
export * from './search-ranking';
