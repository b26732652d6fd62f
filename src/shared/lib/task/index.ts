export * from './chunks';
export * from './sliced-task';
