export * from './parse-json';
export * from './search-text';
