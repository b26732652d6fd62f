export * from './chunks';
export * from './sliced-task';
export * from './coalesce-runs';
